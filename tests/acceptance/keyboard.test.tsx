import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, Platform, ScrollView } from "react-native";

import { startApp } from "@tests/support/app";
import { COUNT_CHECK, COUNT_FIELDS, createField } from "@tests/support/formFixtures";

import { openForm } from "./support/openScreens";

const FOOTER_HEIGHT = 80;

function setWindowWidth(width: number): void {
  Dimensions.set({ window: { width, height: 2 * width, scale: 2, fontScale: 1 } });
}

beforeEach(() => setWindowWidth(390));

describe("keypads", () => {
  test.each([
    ["a count has the number pad", 0, "number-pad"],
    [
      "a number that can be negative has a minus key",
      -10,
      Platform.select({ ios: "numbers-and-punctuation", android: "numeric" }),
    ],
  ])("%s", async (_title, min, expectedKeyboard) => {
    await openForm({ fields: [createField("Voters", "number", { min })] });

    expect(screen.getByLabelText("Voters")).toHaveProp("keyboardType", expectedKeyboard);
  });

  test("a table's rows have Next, and its last row has Done", async () => {
    await openForm({ fields: COUNT_FIELDS, sumChecks: [COUNT_CHECK] });

    expect(screen.getByLabelText("Red list")).toHaveProp("returnKeyType", "next");
    expect(screen.getByLabelText("Blue list")).toHaveProp("returnKeyType", "done");
  });

  test("the password's return key signs in", async () => {
    const app = await startApp();
    await app.open();
    await app.type("Observer code or e-mail", app.account.observerCode);
    await app.type("Password", app.account.password);

    await app.run(() => fireEvent(screen.getByLabelText("Password"), "submitEditing"));

    expect(await screen.findByRole("heading", { name: "Permissions" })).toBeOnTheScreen();
  });
});

describe("the space between the caret and the keyboard", () => {
  async function measureCaretOffset(): Promise<number> {
    const app = await openForm();
    const layoutEvent = { nativeEvent: { layout: { height: FOOTER_HEIGHT } } };
    await app.run(() => fireEvent(screen.getByText("Send report"), "layout", layoutEvent));
    return screen.UNSAFE_getAllByType(ScrollView).at(-1).props.bottomOffset;
  }

  test("includes Send, which rises with the keyboard", async () => {
    expect(await measureCaretOffset()).toBe(56 + FOOTER_HEIGHT);
  });

  test("excludes Send on a small phone, where it stays behind the keyboard", async () => {
    setWindowWidth(320);

    expect(await measureCaretOffset()).toBe(56);
  });
});
