// The development school. Plain data, so that the app's dev entry and the launcher can import it.

export const SCHOOL_ID = 'riverside';
export const SCHOOL_NAME = 'Riverside School';
export const PASSWORD = 'chalkbell';

const TEACHERS = [
  { loginId: 'nadia.r', displayName: 'Ms. Nadia', role: 'teacher', isSchoolAdmin: true },
  { loginId: 'anton.b', displayName: 'Mr. Anton', role: 'teacher' },
];

const STUDENTS = [
  { loginId: 'amara.k', displayName: 'Amara K.', role: 'student', groups: ['7B'] },
  { loginId: 'mateo.r', displayName: 'Mateo R.', role: 'student', groups: ['7B'] },
  { loginId: 'priya.s', displayName: 'Priya S.', role: 'student', groups: ['7B'] },
  { loginId: 'jonas.w', displayName: 'Jonas W.', role: 'student', groups: ['7A'] },
  { loginId: 'mei.l', displayName: 'Mei L.', role: 'student', groups: ['7A'] },
  { loginId: 'zoe.o', displayName: 'Zoë O.', role: 'student', groups: ['7A'] },
];

const DISABLED_ACCOUNT = {
  loginId: 'sam.t',
  displayName: 'Sam T.',
  role: 'student',
  disabled: true,
};

export const ACCOUNTS = [...TEACHERS, ...STUDENTS, DISABLED_ACCOUNT];

// The first teacher, who is the school's admin, owns them all.
export const CLASSROOMS = [
  { roomId: 'K7M29QXD', title: 'Science 7B', mode: 'interactive', state: 'scheduled' },
  { roomId: 'B4TV8RWA', title: 'Morning Assembly', mode: 'broadcast', state: 'scheduled' },
  { roomId: 'E3ND6HZP', title: 'History 6A', mode: 'interactive', state: 'ended' },
];
