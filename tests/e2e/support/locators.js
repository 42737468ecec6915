// `scope` is a page or a locator.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope, name) {
  return scope.getByRole('heading', { name, exact: true });
}

export function getDialog(page, name) {
  return page.getByRole('dialog', { name, exact: true });
}

export function getMessageInput(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

/** The fake LiveMedia's picture of `account`. It exists only while their video is received. */
export function getRemoteVideo(scope, account) {
  return scope.getByTestId(`video-frame-${account.id}`);
}
