import { ApiError, NetworkError } from "./errors";
import { parseResponse, readData } from "./responses";

test("a 2xx JSON response is returned", () => {
  expect(parseResponse(201, '{"id": "a"}')).toEqual({ id: "a" });
});

test("the API's error body becomes an ApiError with its code", () => {
  const parse = () => parseResponse(422, '{"code": "invalid", "detail": "values.votes"}');

  expect(parse).toThrow(ApiError);
  expect(parse).toThrow(expect.objectContaining({ status: 422, code: "invalid" }));
});

test.each([200, 401, 404, 502])("HTML with status %i is a network failure", (status) => {
  expect(() => parseResponse(status, "<html>Sign in to Wi-Fi</html>")).toThrow(NetworkError);
});

test("a proxy's own JSON error is a network failure", () => {
  expect(() => parseResponse(401, '{"message": "Pay for access"}')).toThrow(NetworkError);
});

test("a response that echoes another id is not an acknowledgement", async () => {
  const call = Promise.resolve({ data: { id: "other" } });

  await expect(readData(call, "mine")).rejects.toThrow(NetworkError);
});
