import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { CannotCallSheet } from '../components/contacts/CannotCallSheet';
import { toDialString, type Callee } from '../phone/phoneNumber';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

type PlaceCall = (callee: Callee) => void;

const CallContext = createContext<PlaceCall | null>(null);

/** Opens the dialer, and shows the number to copy where the device cannot call. */
export function CallProvider({ children }: PropsWithChildren): ReactElement {
  const { dialer } = useServices();
  const [unreachedCallee, setUnreachedCallee] = useState<Callee | null>(null);

  const placeCall = useCallback<PlaceCall>(
    (callee) => {
      void dialer
        .dial(toDialString(callee.phone))
        .catch(() => 'unavailable')
        .then((result) => setUnreachedCallee(result === 'unavailable' ? callee : null));
    },
    [dialer],
  );

  return (
    <CallContext value={placeCall}>
      {children}
      {unreachedCallee && (
        <CannotCallSheet callee={unreachedCallee} onClose={() => setUnreachedCallee(null)} />
      )}
    </CallContext>
  );
}

export function usePlaceCall(): PlaceCall {
  return useRequiredContext(CallContext, 'CallProvider');
}
