import type { Scenario } from "./scenario";

/** Lets requests reach the server, and holds their responses until the returned function is called. */
export function holdResponses({ phone }: Scenario): () => Promise<void> {
  let resolveRelease: () => void;
  const release = new Promise<void>((resolve) => (resolveRelease = resolve));
  const removeInterceptor = phone.network.intercept(async (_request, forward) => {
    const response = await forward();
    await release;
    return response;
  });
  return () => {
    removeInterceptor();
    resolveRelease();
    return phone.waitForIdle();
  };
}
