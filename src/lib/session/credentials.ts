import { z } from "zod/mini";

export const resetSchema = z.object({ login: z.string().check(z.trim(), z.minLength(1)) });

/** The password is taken as typed, spaces included. */
export const credentialsSchema = z.extend(resetSchema, {
  password: z.string().check(z.minLength(1)),
});
