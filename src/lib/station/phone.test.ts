import { getVisibleDigits } from "./phone";

test.each(["+12025554821", "(202) 555 48-21"])("%s shows only its last four digits", (phone) => {
  expect(getVisibleDigits(phone)).toBe("4821");
});
