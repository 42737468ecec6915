import { showToast } from '../../components';
import { getErrorMessage } from '../../utils/getErrorMessage';

export function showErrorToast(error) {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}
