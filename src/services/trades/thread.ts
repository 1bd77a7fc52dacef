import type { MessagePage, ThreadMessage } from '@/api';

/** The cached part of a thread. */
export interface Thread {
  /** In ascending order of sequence. */
  messages: ThreadMessage[];
  hasOlder: boolean;
  /** No message is missing up to this sequence. Catch-up resumes from it. */
  syncedSequence: number;
  version: number;
}

export function createThread(latestPage: MessagePage): Thread {
  return {
    messages: latestPage.items,
    hasOlder: latestPage.hasMore,
    syncedSequence: latestPage.lastSequence,
    version: latestPage.threadVersion,
  };
}

function mergeMessages(thread: Thread, messages: ThreadMessage[]): ThreadMessage[] {
  const entries = [...messages, ...thread.messages].map((item) => [item.sequence, item] as const);
  return [...new Map(entries).values()].sort((first, second) => first.sequence - second.sequence);
}

/** Events can be repeated, late or missed, so only the next sequence advances `syncedSequence`. */
export function addLiveMessage(thread: Thread, message: ThreadMessage): Thread {
  if (message.sequence <= thread.syncedSequence) return thread;
  const isNext = message.sequence === thread.syncedSequence + 1;
  return {
    ...thread,
    messages: mergeMessages(thread, [message]),
    syncedSequence: isNext ? message.sequence : thread.syncedSequence,
  };
}

export function addCatchUpPage(thread: Thread, page: MessagePage): Thread {
  const coveredSequence = page.hasMore ? (page.items.at(-1)?.sequence ?? 0) : page.lastSequence;
  return {
    ...thread,
    messages: mergeMessages(thread, page.items),
    syncedSequence: Math.max(thread.syncedSequence, coveredSequence),
  };
}

export function addOlderPage(thread: Thread, page: MessagePage): Thread {
  if (page.threadVersion !== thread.version) return thread;
  return { ...thread, messages: mergeMessages(thread, page.items), hasOlder: page.hasMore };
}
