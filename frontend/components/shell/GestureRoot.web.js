// Nothing on the web uses a gesture handler, and with Reanimated it would be a megabyte of the download.
export { View as GestureRoot } from 'react-native';
