import { Redirect, usePathname } from 'expo-router';
import { parentOf } from '../utils/navigation';

/** An address that leads nowhere opens the nearest page above it. */
export default function NotFound() {
  const path = usePathname();
  return <Redirect key={path} href={parentOf(path)} />;
}
