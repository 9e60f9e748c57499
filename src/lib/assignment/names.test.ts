import { getInitials } from "./names";

test.each([
  ["Amara Okafor", "AO"],
  ["  maría del Carmen  Álvarez ", "MÁ"],
  ["Suharto", "S"],
  ["𠮷田 花子", "𠮷花"],
])("the initials of %j are %s", (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});
