/** The three answers that Expo's permission functions give. */
export const GRANTED = { status: 'granted', granted: true, canAskAgain: true } as never;
export const DENIED = { status: 'denied', granted: false, canAskAgain: true } as never;
export const BLOCKED = { status: 'denied', granted: false, canAskAgain: false } as never;
