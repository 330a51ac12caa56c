export interface Push {
  register(): Promise<unknown>;
}
