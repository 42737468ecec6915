import { Outlet, ScrollRestoration } from 'react-router';

import Layout from './layout/Layout.jsx';
import ErrorPage from './pages/ErrorPage.jsx';
import NotFoundPage from './pages/NotFoundPage.jsx';
import SignInPage from './pages/SignInPage.jsx';
import { RequireAccount, RequireSchoolAdmin, RequireTeacher } from './session/guards.jsx';

const TEACHER_ROUTES = [{ path: 'classrooms', element: null }];

const SCHOOL_ADMIN_ROUTES = [];

const SIGNED_IN_ROUTES = [
  { index: true, element: null },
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

export const ROUTES = [
  {
    Component: Root,
    ErrorBoundary: ErrorPage,
    HydrateFallback: () => null,
    children: [
      { path: 'sign-in', Component: SignInPage },
      { Component: RequireAccount, children: [{ Component: Layout, children: SIGNED_IN_ROUTES }] },
      { path: '*', Component: NotFoundPage },
    ],
  },
];
