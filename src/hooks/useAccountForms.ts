import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { logError } from "@/lib/log";
import { type AccountFailure, type Credentials, requestPasswordReset } from "@/lib/session/account";
import { credentialsSchema, resetSchema } from "@/lib/session/credentials";
import type { SignInFailure } from "@/lib/sync/sessionManager";
import { useRuntime } from "@/stores/runtime";
import { useSetting } from "@/stores/session";

function reportUnexpectedError(error: unknown): AccountFailure {
  logError("Submitting an account form", error);
  return "serverError";
}

interface SignInForm {
  form: UseFormReturn<Credentials>;
  failure: SignInFailure | null;
  submit(): void;
}

export function useSignInForm(): SignInForm {
  const { session } = useRuntime();
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const form = useForm<Credentials>({
    resolver: standardSchemaResolver(credentialsSchema),
    defaultValues: { login: useSetting("observerCode") ?? "", password: "" },
  });
  const signIn = form.handleSubmit(async (credentials) => {
    setFailure(null);
    setFailure(await session.signIn(credentials).catch(reportUnexpectedError));
  });
  return { form, failure, submit: () => void signIn() };
}

interface ResetForm {
  form: UseFormReturn<{ login: string }>;
  result: AccountFailure | "sent" | null;
  submit(): void;
}

export function useResetForm(initialLogin: string): ResetForm {
  const { services } = useRuntime();
  const [result, setResult] = useState<ResetForm["result"]>(null);
  const form = useForm({
    resolver: standardSchemaResolver(resetSchema),
    defaultValues: { login: initialLogin },
  });
  const requestReset = form.handleSubmit(async ({ login }) => {
    setResult(null);
    const failure = await requestPasswordReset(services, login).catch(reportUnexpectedError);
    setResult(failure ?? "sent");
  });
  return { form, result, submit: () => void requestReset() };
}
