import { AboutSection } from "./AboutSection";
import { AccessSection } from "./AccessSection";
import { GradingSection } from "./GradingSection";
import { KeyResponseSection } from "./KeyResponseSection";
import { LessonHelpSection } from "./LessonHelpSection";
import { LookSection } from "./LookSection";
import { PredictionSection } from "./PredictionSection";
import { ProfileSection } from "./ProfileSection";
import { TransferSection } from "./TransferSection";
import { VoiceSection } from "./VoiceSection";

/**
 * The entries of the Settings menu, in order. Each has the label `settings.sections.<id>`, and
 * either a `Component` of cards or the `href` of another adult screen.
 */
export const SETTINGS_SECTIONS = [
  { id: "profile", icon: "person-outline", Component: ProfileSection },
  { id: "keys", icon: "finger-print-outline", Component: KeyResponseSection },
  { id: "access", icon: "radio-button-on-outline", Component: AccessSection },
  { id: "prediction", icon: "text-outline", Component: PredictionSection },
  { id: "look", icon: "contrast-outline", Component: LookSection },
  { id: "lessonHelp", icon: "book-outline", Component: LessonHelpSection },
  { id: "voice", icon: "volume-high-outline", Component: VoiceSection },
  { id: "boards", icon: "grid-outline", href: "/boards" },
  { id: "grading", icon: "ribbon-outline", Component: GradingSection },
  { id: "progress", icon: "trending-up-outline", href: "/progress" },
  { id: "transfer", icon: "swap-horizontal-outline", Component: TransferSection },
  { id: "about", icon: "shield-checkmark-outline", Component: AboutSection },
];
