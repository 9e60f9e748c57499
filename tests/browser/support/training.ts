import type { Page } from "@playwright/test";

import type { Question } from "@/lib/training/types";
import seededLessons from "@dev/seed/lessons.json";

import { expect, t } from "./fixtures";

export { seededLessons };

/** Plays the open lesson at the browser's highest speed, until it counts as viewed. */
export async function watchLesson(page: Page): Promise<void> {
  await page.getByRole("button", { name: t("training.player.play"), exact: true }).click();
  await page.locator("video").evaluate((video: HTMLVideoElement) => (video.playbackRate = 16));
  await expect(page.getByText(t("training.steps.viewed"), { exact: true })).toBeVisible();
}

export async function selectAnswer(
  page: Page,
  question: Question,
  isCorrect = true,
): Promise<void> {
  const { kind, options, correctIds } = question;
  for (const { text } of options.filter(({ id }) => correctIds.includes(id) === isCorrect)) {
    await page.getByRole(kind === "single" ? "radio" : "checkbox", { name: text }).click();
  }
}

export function pressNext(page: Page): Promise<void> {
  const name = new RegExp(`^(${t("training.quiz.next")}|${t("training.quiz.finish")})$`);
  return page.getByRole("button", { name }).click();
}

/** Answers the first `correctCount` questions correctly, and the rest wrongly. */
export async function answerQuiz(
  page: Page,
  questions: Question[],
  correctCount = questions.length,
): Promise<void> {
  for (const [index, question] of questions.entries()) {
    await selectAnswer(page, question, index < correctCount);
    await pressNext(page);
  }
}
