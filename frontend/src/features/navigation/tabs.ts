export const TABS = [
  { name: 'index', title: 'Board', icon: 'board' },
  { name: 'focus', title: 'In Focus', icon: 'focus' },
  { name: 'timeline', title: 'Timeline', icon: 'clock' },
  { name: 'record', title: 'Record', icon: 'record' },
] as const;
