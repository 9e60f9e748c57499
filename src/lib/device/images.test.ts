import { getCompressedSize } from "./images";

test("R14: a portrait photo of 3000 by 4000 becomes 1536 by 2048", () => {
  expect(getCompressedSize({ width: 3000, height: 4000 })).toEqual({ width: 1536, height: 2048 });
});

test("a landscape photo is limited by its width", () => {
  expect(getCompressedSize({ width: 4000, height: 3000 })).toEqual({ width: 2048, height: 1536 });
});

test("R14: a small photo is not enlarged", () => {
  expect(getCompressedSize({ width: 1000, height: 800 })).toEqual({ width: 1000, height: 800 });
});
