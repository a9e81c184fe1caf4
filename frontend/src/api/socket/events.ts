import { useEffect, useEffectEvent } from 'react';

import type { ServerEvent } from './connection';

type EventType = ServerEvent['type'];
type EventOfType<Type extends EventType> = Extract<ServerEvent, { type: Type }>;

const listeners = new Set<(event: ServerEvent) => void>();

function hasType<Type extends EventType>(
  event: ServerEvent,
  type: Type,
): event is EventOfType<Type> {
  return event.type === type;
}

export function emitSocketEvent(event: ServerEvent): void {
  listeners.forEach((listener) => listener(event));
}

/** Calls `handler` for each event of `type`. Returns a function that removes it. */
export function addSocketListener<Type extends EventType>(
  type: Type,
  handler: (event: EventOfType<Type>) => void,
): () => void {
  const listener = (event: ServerEvent) => {
    if (hasType(event, type)) handler(event);
  };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Calls `handler` for each event of `type` while the component is mounted. */
export function useSocketEvent<Type extends EventType>(
  type: Type,
  handler: (event: EventOfType<Type>) => void,
): void {
  const handleEvent = useEffectEvent(handler);
  useEffect(() => addSocketListener(type, (event) => handleEvent(event)), [type]);
}
