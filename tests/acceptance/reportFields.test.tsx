import { screen } from "@testing-library/react-native";

import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { startApp } from "@tests/support/app";
import { COUNT_CHECK, COUNT_FIELDS, createField } from "@tests/support/formFixtures";
import { publishForm } from "@tests/support/reports";

// The real components, wrapped so that their renders can be counted.
jest.mock("@/components/ui/Text", () => ({
  Text: jest.fn(jest.requireActual("@/components/ui/Text").Text),
}));
jest.mock("@/components/ui/TextField", () => ({
  TextField: jest.fn(jest.requireActual("@/components/ui/TextField").TextField),
}));

async function openForm(form, prepareApp = (_app) => {}) {
  const app = await startApp();
  await publishForm(app, form);
  prepareApp(app);
  await app.openSignedIn();
  await app.press("Start report");
  return app;
}

test("typing in a form of 200 fields re-renders that field and its table's total only", async () => {
  // 100 separate questions, then a table of 100 rows.
  const fields = Array.from({ length: 200 }, (_, index) =>
    createField(`field-${index}`, "number", { sectionTitle: index === 100 ? "Votes" : null }),
  );
  const rowIds = fields.slice(100).map(({ id }) => id);
  const sumChecks = [{ ...COUNT_CHECK, leftFieldIds: rowIds, rightFieldIds: ["field-0"] }];
  const app = await openForm({ fields, sumChecks });
  await app.type("field-150", "4");
  await screen.findByText("Saved on this phone");
  await app.run(() => jest.clearAllMocks());

  await app.type("field-150", "41");

  expect(TextField.mock.calls.map(([props]) => props.label)).toEqual(["field-150"]);
  expect(Text.mock.calls.map(([props]) => props.children)).toEqual(["field-150", "Total", "41"]);
});

test("a follow-up question appears with the answer that calls for it", async () => {
  const visibleIf = { fieldId: "sealed", anyOf: [false] };
  const fields = [createField("sealed", "bool"), createField("details", "text", { visibleIf })];
  const app = await openForm({ fields });
  expect(screen.queryByLabelText("details")).toBeNull();

  await app.press("No", "radio");

  expect(screen.getByLabelText("details")).toBeOnTheScreen();
});

test("a missing answer is an error only after Send", async () => {
  const app = await openForm({ fields: [createField("voted", "number")] });
  expect(screen.queryByText("Answer this question")).toBeNull();

  await app.press("Send report");

  expect(screen.getByText("Answer this question")).toBeOnTheScreen();
});

test("R13: a fraction gets a message, and stays as it was typed", async () => {
  const app = await openForm({ fields: [createField("voted", "number")] });

  await app.type("voted", "12.5");

  expect(screen.getByText("Enter a whole number, without commas or dots")).toBeOnTheScreen();
  expect(screen.getByLabelText("voted")).toHaveDisplayValue("12.5");
});

test("figures that do not add up are sent as they are", async () => {
  const app = await openForm({ fields: COUNT_FIELDS, sumChecks: [COUNT_CHECK] });
  await app.type("Valid ballots", "10");
  await app.type("Red list", "4");
  await app.type("Blue list", "5");
  expect(screen.getByText(COUNT_CHECK.message)).toBeOnTheScreen();

  await app.press("Send report");
  await app.press("Send as it is");

  expect(await screen.findByText("Report sent")).toBeOnTheScreen();
});

test("a field of an unknown kind asks for an update", async () => {
  await openForm({ fields: [createField("map", "text")] }, ({ phone }) =>
    phone.network.intercept(async (_request, forward) => {
      const response = await forward();
      return { ...response, body: response.body.replace('"kind":"text"', '"kind":"sketch"') };
    }),
  );

  expect(screen.getByText("Update Pollpost to answer this")).toBeOnTheScreen();
});
