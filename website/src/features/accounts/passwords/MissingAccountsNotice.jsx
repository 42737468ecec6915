import { AccountStatus } from '@chalkbell/functions/shared/accounts';

import { Notice } from '../../../components/index.js';
import { describeAccounts } from '../formatCount.js';

/** Names the `results` of a reset whose account another admin deleted meanwhile. */
export default function MissingAccountsNotice({ results }) {
  const missingAccounts = results.filter(({ status }) => status === AccountStatus.NOT_FOUND);
  if (missingAccounts.length === 0) return null;
  return (
    <Notice>Not reset, because deleted meanwhile: {describeAccounts(missingAccounts)}.</Notice>
  );
}
