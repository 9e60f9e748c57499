import { screen } from "@testing-library/react-native";

import { startApp } from "@tests/support/app";
import { publishLessons } from "@tests/support/lessons";
import { insertMessages } from "@tests/support/messages";
import { getInstantAt } from "@tests/support/scenario";

const EXPECTED_TEXTS = {
  "/station": "Riverside Primary School",
  "/reports": "Turnout at 11:00",
  "/training": "The count",
  "/messages": "Message 1",
};

test("R16: station, forms, lessons and messages show on two offline starts", async () => {
  const app = await startApp({ time: "11:10" });
  await app.server.coordinator.POST("/staff/forms", {
    body: [
      {
        formKey: "turnout",
        title: "Turnout at 11:00",
        opensAt: getInstantAt("11:00"),
        closesAt: getInstantAt("12:00"),
        fields: [{ id: "voters", label: "Voters", kind: "number", required: true }],
      },
    ],
  });
  await publishLessons(app.server, [{ title: "The count" }]);
  await insertMessages(app.server, 1, getInstantAt("11:00"));
  await app.signIn();
  await app.runtime.settings.update({ hasSeenPermissions: true });
  app.phone.set({ networkMode: "offline" });

  for (let startCount = 0; startCount < 2; startCount += 1) {
    await app.open();
    for (const [route, text] of Object.entries(EXPECTED_TEXTS)) {
      await app.navigate(route);
      expect(screen.getAllByText(text)).not.toHaveLength(0);
    }
  }
});
