// The development school. Plain data, so that the app's dev entry and the launcher can import it.

export const SCHOOL_ID = 'riverside';
export const PASSWORD = 'chalkbell';

const TEACHERS = [
  { loginId: 'nadia.r', displayName: 'Ms. Nadia', role: 'teacher', isSchoolAdmin: true },
  { loginId: 'anton.b', displayName: 'Mr. Anton', role: 'teacher' },
];

const STUDENTS = [
  { loginId: 'amara.k', displayName: 'Amara K.', role: 'student' },
  { loginId: 'mateo.r', displayName: 'Mateo R.', role: 'student' },
  { loginId: 'priya.s', displayName: 'Priya S.', role: 'student' },
  { loginId: 'jonas.w', displayName: 'Jonas W.', role: 'student' },
  { loginId: 'mei.l', displayName: 'Mei L.', role: 'student' },
  { loginId: 'zoe.o', displayName: 'Zoë O.', role: 'student' },
];

const DISABLED_ACCOUNT = {
  loginId: 'sam.t',
  displayName: 'Sam T.',
  role: 'student',
  disabled: true,
};

export const ACCOUNTS = [...TEACHERS, ...STUDENTS, DISABLED_ACCOUNT];

// The first teacher owns them all.
export const CLASSROOMS = [
  { roomId: 'K7M29QXD', title: 'Science 7B', mode: 'interactive', state: 'scheduled' },
  { roomId: 'B4TV8RWA', title: 'Morning Assembly', mode: 'broadcast', state: 'scheduled' },
  { roomId: 'E3ND6HZP', title: 'History 6A', mode: 'interactive', state: 'ended' },
];
