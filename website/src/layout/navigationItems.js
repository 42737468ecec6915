import { House, KeyRound, LayoutGrid, Users } from 'lucide-react';

const isTeacher = account => account.role === 'teacher';

/** The sidebar's links, in order. Each is shown to the accounts that `isVisible(account)` accepts. */
export const NAVIGATION_ITEMS = [
  { path: '/', label: 'Home', icon: House, isVisible: account => !isTeacher(account) },
  { path: '/classrooms', label: 'Classrooms', icon: LayoutGrid, isVisible: isTeacher },
  {
    path: '/accounts',
    label: 'Accounts',
    icon: Users,
    isVisible: account => account.isSchoolAdmin,
  },
  { path: '/password', label: 'Change password', icon: KeyRound, isVisible: () => true },
];
