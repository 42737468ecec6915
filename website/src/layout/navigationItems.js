import { House, KeyRound, LayoutGrid } from 'lucide-react';

const isTeacher = account => account.role === 'teacher';

/** The sidebar's links, in order. Each is shown to the accounts that `isVisible(account)` accepts. */
export const NAVIGATION_ITEMS = [
  { path: '/', label: 'Home', icon: House, isVisible: account => !isTeacher(account) },
  { path: '/classrooms', label: 'Classrooms', icon: LayoutGrid, isVisible: isTeacher },
  { path: '/password', label: 'Change password', icon: KeyRound, isVisible: () => true },
];
