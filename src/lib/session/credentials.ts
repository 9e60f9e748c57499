import { z } from "zod/v3";

export const resetSchema = z.object({ login: z.string().trim().min(1) });

/** The password is taken as typed, spaces included. */
export const credentialsSchema = resetSchema.extend({ password: z.string().min(1) });
