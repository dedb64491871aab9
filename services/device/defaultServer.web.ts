export const DEFAULT_SERVER = window.location.origin;
export const CAN_CHANGE_SERVER: boolean = false;
