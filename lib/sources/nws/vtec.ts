const VTEC = /^\/([OTEX])\.([A-Z]{3})\.([A-Z]{4})\.([A-Z]{2}\.[A-Z]\.\d{4})\./;

export interface Vtec {
  /** Office, phenomenon, significance and number: `KPUB.FF.W.0010`. */
  key: string;
  /** `NEW`, `CON`, `CAN` and so on. */
  action: string;
  isTest: boolean;
  /** Cancelled, expired or replaced by a higher alert. Such messages stay in the active list for a while. */
  hasEnded: boolean;
}

/** Tornado and thunderstorm watches have one number across offices. */
export const isNationalWatch = (key: string) => /^(TO|SV)\.A\./.test(key);

/** Reads a code such as `/O.CON.KPUB.FF.W.0010.000000T0000Z-260715T2115Z/`. */
export function readVtec(code: string): Vtec | undefined {
  const match = VTEC.exec(code);
  if (!match) return undefined;
  const [, productClass, action = '', office = '', numbered = ''] = match;
  return {
    key: isNationalWatch(numbered) ? numbered : `${office}.${numbered}`,
    action,
    isTest: productClass === 'T',
    hasEnded: ['CAN', 'EXP', 'UPG'].includes(action),
  };
}
