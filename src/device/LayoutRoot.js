import { experimental_LayoutConformance as LayoutConformance } from "react-native";

/**
 * Lays the app out by the CSS flexbox rules, as the preview does. By default Yoga lets a child with
 * `flexGrow` enlarge a parent that has no size of its own, so a button could fill the screen.
 */
export function LayoutRoot({ children }) {
  return <LayoutConformance mode="strict">{children}</LayoutConformance>;
}
