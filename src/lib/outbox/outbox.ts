import { createLaneSender, type LaneSender } from "./laneSender";
import { createOutcomes } from "./outcomes";
import { insertItem, listItems, updateItems } from "./storage";
import type { Lane, Outbox, OutboxHandler, OutboxOptions, OutboxRow, OutboxStatus } from "./types";

/** Creates the queue that delivers every write at least once. The server drops the repeats. */
export function createOutbox<Context>(options: OutboxOptions<Context>): Outbox<Context> {
  const { database, onChange } = options;
  const outcomes = createOutcomes(options);
  let isPaused = false;

  function createSender(lane: Lane): LaneSender {
    // An acknowledgement in one lane can release children in another.
    const onLaneChange = (): void => {
      onChange();
      if (lane !== "media") void senders.media.drain();
    };
    return createLaneSender(lane, {
      ...options,
      outcomes,
      onChange: onLaneChange,
      isPaused: () => isPaused,
    });
  }

  const senders: Record<Lane, LaneSender> = {
    urgent: createSender("urgent"),
    data: createSender("data"),
    media: createSender("media"),
  };

  async function drain(lane?: Lane): Promise<void> {
    if (lane) return senders[lane].drain();
    await Promise.all(Object.values(senders).map((sender) => sender.drain()));
    await senders.media.drain();
  }

  function getStatus(row: OutboxRow): OutboxStatus {
    const { id, kind, parentId, attemptCount, errorCode, errorDetail } = row;
    const state = senders[row.lane].isSending(id) ? "sending" : row.state;
    return { id, kind, parentId, state, attemptCount, errorCode, errorDetail };
  }

  return {
    enqueue({ kind, lane, priority = 0 }, { id, payload, parentId }) {
      insertItem(database, { id, payload, parentId, kind, lane, priority, state: "queued" });
      onChange();
      void drain(lane);
    },
    drain,
    async retryQueued() {
      for (const sender of Object.values(senders)) sender.skipNextBackoff();
      outcomes.clearBackoff();
      await drain();
    },
    retryFailed(id) {
      updateItems(database, [id], { state: "queued", attemptCount: 0, nextAttemptAt: 0 });
      onChange();
      void drain();
    },
    abandon(id) {
      updateItems(database, [id], { state: "abandoned" });
      onChange();
    },
    listStatuses: (kind) => listItems(database, kind).map(getStatus),
    listPayloads: <Payload>({ kind }: OutboxHandler<Context, Payload>) =>
      listItems(database, kind).map(({ payload }) => payload as Payload),
    pause() {
      isPaused = true;
    },
    resume() {
      isPaused = false;
    },
  };
}
