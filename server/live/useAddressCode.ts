import { useEffect, useState } from 'preact/hooks';

export interface Visit {
  /** As the address has it, which may be no code at all. */
  typed: string;
}

const readVisit = (): Visit => ({ typed: new URLSearchParams(location.search).get('code') ?? '' });

/** The code lives in the address, so that a reload, a bookmark and Back all work. Each visit is a new object. */
export function useAddressCode(): [Visit, go: (code: string) => void] {
  const [visit, setVisit] = useState(readVisit);
  useEffect(() => {
    const reread = (): void => setVisit(readVisit());
    addEventListener('popstate', reread);
    return () => removeEventListener('popstate', reread);
  }, []);

  const go = (code: string): void => {
    if (code !== visit.typed) history.pushState(null, '', code ? `?code=${code}` : location.pathname);
    setVisit(readVisit());
  };
  return [visit, go];
}
