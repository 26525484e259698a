export interface Push {
  /** A push replaces the one that has its id. */
  id: string;
  title: string;
  body?: string;
  /** The page that a tap opens. */
  url: string;
  /** Brings a push up to date without a sound or a banner. */
  quiet?: boolean;
}

type Listen = (handler: (push: Push) => void) => () => void;

/** Notifications made on the device. No push vendor is involved. */
export interface PushService {
  /** Asks for permission while the system allows asking, and says whether pushes can be shown. */
  register(): Promise<boolean>;
  onNotification: Listen;
  /** Also reports the tap that launched the app. */
  onTap: Listen;
  /** Shows the push now, or after a delay. On a phone that works with the app closed. */
  show(push: Push, afterMs?: number): Promise<void>;
  /** Takes a push back, shown or still waiting. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
}
