// The handle that every listener registration and timer returns.

export type Unsubscribe = () => void;
