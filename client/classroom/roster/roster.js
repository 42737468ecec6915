import { limit, orderBy, query, serverTimestamp, updateDoc, where } from 'firebase/firestore';

import { MAX_CONNECTED_PARTICIPANTS, ROSTER_PAGE_SIZE } from '@chalkbell/functions/shared/limits';

import { convertError } from '../../errors.js';
import { createWriteDeadline, getCollectionReference, getOwnReference } from '../documents.js';
import { selectIsLead } from '../selectors.js';
import { watchStore } from '../watchStore.js';

// Only the lead always listens. If N students did, every join and hand would cost N reads.
function selectRosterLimit(state) {
  if (selectIsLead(state)) return MAX_CONNECTED_PARTICIPANTS;
  return state.self && state.isRosterVisible ? state.rosterPageCount * ROSTER_PAGE_SIZE : 0;
}

function selectRaisedHandLimit(state) {
  if (selectIsLead(state)) return MAX_CONNECTED_PARTICIPANTS;
  return state.self && (state.isRosterVisible || state.self.handRaised) ? ROSTER_PAGE_SIZE : 0;
}

/** The connected participants, the raised hands, and the user's own hand. */
export function createRoster(context) {
  const { listeners, store } = context;
  const participants = getCollectionReference(context, 'participants');

  function watchRosterPage(rowLimit) {
    if (rowLimit === 0) {
      listeners.stop('rosterPage');
      store.setState({ rosterPage: null, rosterPageCount: 1 });
      return;
    }
    listeners.watchQuery(
      'rosterPage',
      query(participants, where('connected', '==', true), orderBy('displayName'), limit(rowLimit)),
      rosterPage =>
        store.setState({
          rosterPage,
          hasMoreParticipants:
            rosterPage.length === rowLimit && rowLimit < MAX_CONNECTED_PARTICIPANTS,
        })
    );
  }

  function watchRaisedHands(rowLimit) {
    if (rowLimit === 0) {
      listeners.stop('raisedHands');
      store.setState({ raisedHands: [] });
      return;
    }
    listeners.watchQuery(
      'raisedHands',
      query(
        participants,
        where('handRaised', '==', true),
        orderBy('handRaisedAt'),
        limit(rowLimit)
      ),
      raisedHands => store.setState({ raisedHands })
    );
  }

  async function updateHand(fields) {
    try {
      await updateDoc(getOwnReference(context, 'participants'), fields);
    } catch (error) {
      throw convertError(error);
    }
  }

  async function raiseHand() {
    if (store.getState().self.handRaised) return;
    await updateHand({
      handRaised: true,
      handRaisedAt: serverTimestamp(),
      writeDeadline: createWriteDeadline(store),
    });
  }

  function lowerHand() {
    return updateHand({ handRaised: false, handRaisedAt: null });
  }

  function setRosterVisible(isRosterVisible) {
    store.setState({ isRosterVisible });
  }

  function loadMoreParticipants() {
    const { hasMoreParticipants, rosterPageCount } = store.getState();
    if (!hasMoreParticipants) return;
    store.setState({ hasMoreParticipants: false, rosterPageCount: rosterPageCount + 1 });
  }

  context.onClose(watchStore(store, selectRosterLimit, watchRosterPage));
  context.onClose(watchStore(store, selectRaisedHandLimit, watchRaisedHands));

  return { raiseHand, lowerHand, setRosterVisible, loadMoreParticipants };
}
