import { Outlet, ScrollRestoration } from 'react-router';

import { ClassroomsProvider } from './features/classrooms/ClassroomsContext.jsx';
import { UploadsProvider } from './features/courseware/UploadsContext.jsx';
import Layout from './layout/Layout.jsx';
import ClassroomListPage from './pages/ClassroomListPage.jsx';
import ClassroomPage from './pages/ClassroomPage.jsx';
import ErrorPage from './pages/ErrorPage.jsx';
import HomePage from './pages/HomePage.jsx';
import JoinPage from './pages/JoinPage.jsx';
import NotFoundPage from './pages/NotFoundPage.jsx';
import PasswordPage from './pages/PasswordPage.jsx';
import SignInPage from './pages/SignInPage.jsx';
import WatchPage from './pages/WatchPage.jsx';
import { RequireAccount, RequireSchoolAdmin, RequireTeacher } from './session/guards.jsx';

const TEACHER_ROUTES = [
  { path: 'classrooms', Component: ClassroomListPage },
  { path: 'classrooms/:roomId', Component: ClassroomPage },
];

// Loaded on demand, which keeps the spreadsheet libraries out of the main bundle.
const SCHOOL_ADMIN_ROUTES = [
  {
    path: 'accounts',
    lazy: { Component: async () => (await import('./pages/AccountsPage.jsx')).default },
  },
  {
    path: 'accounts/import',
    lazy: { Component: async () => (await import('./pages/ImportAccountsPage.jsx')).default },
  },
];

const SIGNED_IN_ROUTES = [
  { index: true, Component: HomePage },
  { path: 'password', Component: PasswordPage },
  { Component: RequireTeacher, children: TEACHER_ROUTES },
  { Component: RequireSchoolAdmin, children: SCHOOL_ADMIN_ROUTES },
];

function Root() {
  return (
    <>
      <Outlet />
      <ScrollRestoration />
    </>
  );
}

function SignedInRoot() {
  return (
    <ClassroomsProvider>
      <UploadsProvider>
        <Layout />
      </UploadsProvider>
    </ClassroomsProvider>
  );
}

export const ROUTES = [
  {
    Component: Root,
    ErrorBoundary: ErrorPage,
    HydrateFallback: () => null,
    children: [
      { path: 'sign-in', Component: SignInPage },
      { path: 'join/:code', Component: JoinPage },
      {
        Component: RequireAccount,
        children: [
          { path: 'watch/:code', Component: WatchPage },
          { Component: SignedInRoot, children: SIGNED_IN_ROUTES },
        ],
      },
      { path: '*', Component: NotFoundPage },
    ],
  },
];
