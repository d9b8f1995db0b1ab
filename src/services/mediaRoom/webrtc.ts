export { mediaDevices, MediaStream, type MediaStreamTrack, RTCPeerConnection } from 'react-native-webrtc';
