import type { Schemas } from "@/lib/api/types";

import type { TestServer } from "./testServer";

/** Sends a message to every observer through the staff API, and resolves to its id. */
export async function sendMessage(
  server: TestServer,
  values: Partial<Schemas["MessageCreate"]> = {},
): Promise<string> {
  const { data } = await server.coordinator.POST("/staff/messages", {
    body: {
      sender: "coordinator",
      title: "Turnout figure",
      body: "Count the signatures in the register.",
      audience: { everyone: true },
      ...values,
    },
  });
  return data.id;
}

/** Stores "Message 1" (the newest) to "Message <count>", an hour apart, and sends no event. */
export async function insertMessages(
  server: TestServer,
  count: number,
  newestInstant: string,
): Promise<string[]> {
  const rows = await server.query<{ message_id: string }>(`
    WITH inserted AS (
      INSERT INTO messages (id, sender, title, body, sent_at)
      SELECT gen_random_uuid(), 'coordinator', 'Message ' || number, 'Body ' || number,
        timestamptz '${newestInstant}' - (number - 1) * interval '1 hour'
      FROM generate_series(1, ${count}) AS number
      RETURNING id
    )
    INSERT INTO message_recipients (observer_id, message_id)
    SELECT observers.id, inserted.id FROM observers, inserted
    RETURNING message_id`);
  return rows.map((row) => row.message_id);
}
