export const { mediaDevices } = navigator;
export const { MediaStream, RTCPeerConnection } = globalThis;

export type MediaStream = globalThis.MediaStream;
export type MediaStreamTrack = globalThis.MediaStreamTrack;
export type RTCPeerConnection = globalThis.RTCPeerConnection;
