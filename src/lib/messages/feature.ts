import type { Feature } from "@/lib/observer/context";

import { pullMessages } from "./pull";
import { readMarkHandler } from "./readMarks";
import { deleteMessages } from "./storage";

export const messagesFeature: Feature = {
  handlers: [readMarkHandler],
  pulls: { messages: pullMessages },
  clearCache: ({ database }) => deleteMessages(database),
};
