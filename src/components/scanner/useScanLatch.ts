import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../context/services';

export type Verdict = {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  subject?: string;
  detail?: string;
  action?: {label: string; onPress: () => void};
};

/** Resolves to undefined when the caller shows the outcome itself. */
export type ScanHandler = (
  value: string,
) => Verdict | Promise<Verdict | undefined>;

type ScanLatch = {
  verdict: Verdict | undefined;
  isChecking: boolean;
  handleRead: (value: string) => void;
  clearVerdict: () => void;
};

// Time to read a verdict before a different code can replace it.
const PAUSE_MS = 1200;

// The camera repeats a code while it is in view. It counts again after this long out of view.
const REPEAT_TIMEOUT_MS = 3500;

const VERDICT_DISPLAY_MS = 8000;

/** Pauses on a read and re-arms by itself. */
export function useScanLatch(onScan: ScanHandler): ScanLatch {
  const {clock} = useServices();
  const [verdict, setVerdict] = useState<Verdict>();
  const [isChecking, setIsChecking] = useState(false);
  const latch = useRef({value: '', seenAt: 0, pausedUntil: 0}).current;

  useEffect(() => {
    const timer = setTimeout(() => setVerdict(undefined), VERDICT_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [verdict]);

  async function handleRead(value: string): Promise<void> {
    const now = clock.getTime();
    if (value === latch.value && now - latch.seenAt < REPEAT_TIMEOUT_MS) {
      latch.seenAt = now;
      return;
    }
    if (now < latch.pausedUntil) {
      return;
    }
    Object.assign(latch, {value, seenAt: now, pausedUntil: Infinity});
    setIsChecking(true);
    try {
      setVerdict(await onScan(value));
    } finally {
      setIsChecking(false);
      Object.assign(latch, {
        seenAt: clock.getTime(),
        pausedUntil: clock.getTime() + PAUSE_MS,
      });
    }
  }

  return {
    verdict,
    isChecking,
    handleRead,
    clearVerdict: () => setVerdict(undefined),
  };
}
