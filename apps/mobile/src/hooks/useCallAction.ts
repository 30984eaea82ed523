import { usePlaceCall } from '../context/CallContext';
import { spellDigits, type Callee } from '../phone/phoneNumber';
import { useLocale } from './useLocale';

type CallAction = { label: string; onPress: () => void };

/** Returns a function that gives a control the spoken label and the handler for calling someone. */
export function useCallAction(): (callee: Callee) => CallAction {
  const placeCall = usePlaceCall();
  const { t } = useLocale();
  return (callee) => ({
    label: t('call.label', { name: callee.name, digits: spellDigits(callee.phone) }),
    onPress: () => placeCall(callee),
  });
}
