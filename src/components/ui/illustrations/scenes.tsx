import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { colors } from "@/theme";

const { accent, accentLight, cream, navy, primary, white } = colors;
const LINE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;
const PAPER = { fill: white, stroke: navy, strokeWidth: 2.5, strokeLinejoin: "round" } as const;

/** Each scene is drawn on the 180 by 140 canvas of `Illustration`. */
export const SCENES = {
  ballotBox: (
    <G>
      <G transform="rotate(8 90 40)">
        <Rect x={66} y={10} width={48} height={58} rx={6} {...PAPER} />
        <Path d="M79 38l8 8 15-17" stroke={accent} strokeWidth={5} {...LINE} />
      </G>
      <Rect x={45} y={62} width={90} height={58} rx={10} fill={primary} />
      <Rect x={38} y={55} width={104} height={18} rx={8} fill={navy} />
      <Rect x={73} y={88} width={34} height={8} rx={4} fill={cream} />
    </G>
  ),
  training: (
    <G>
      <Path d="M56 68v28c0 9 15 17 34 17s34-8 34-17V68z" fill={primary} />
      <Path
        d="M90 32l58 26-58 26-58-26z"
        fill={navy}
        stroke={navy}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path d="M90 58l-46 9v26" stroke={accent} strokeWidth={3.5} {...LINE} />
      <Circle cx={90} cy={58} r={5} fill={cream} />
      <Rect x={39} y={90} width={10} height={18} rx={5} fill={accent} />
    </G>
  ),
  messages: (
    <G>
      <Path
        d="M48 26h56a14 14 0 0114 14v26a14 14 0 01-14 14H64L46 94V80a14 14 0 01-12-14V40a14 14 0 0114-14z"
        fill={primary}
      />
      <Path d="M52 45h46M52 59h24" stroke={cream} strokeWidth={6} {...LINE} />
      <Path
        d="M94 66h40a12 12 0 0112 12v18a12 12 0 01-10 12v12l-15-12H94a12 12 0 01-12-12V78a12 12 0 0112-12z"
        {...PAPER}
      />
      <Path d="M100 87h.1M114 87h.1M128 87h.1" stroke={accent} strokeWidth={8} {...LINE} />
    </G>
  ),
  package: (
    <G>
      <Rect x={44} y={46} width={92} height={72} rx={10} fill={primary} />
      <Rect x={37} y={32} width={106} height={22} rx={8} fill={navy} />
      <Path d="M80 32h20v40l-10-6-10 6z" fill={cream} />
      <Rect x={102} y={86} width={24} height={24} rx={4} fill={white} />
      <Path d="M106 90h7v7h-7zM116 90h6v4h-6zM106 100h4v6h-4zM115 99h7v7h-7z" fill={navy} />
      <Path d="M56 98h22M56 107h14" stroke={accentLight} strokeWidth={4} {...LINE} />
    </G>
  ),
  camera: (
    <G>
      <Rect x={68} y={30} width={44} height={24} rx={8} fill={navy} />
      <Rect x={38} y={42} width={104} height={72} rx={14} fill={primary} />
      <Circle cx={90} cy={78} r={24} fill={cream} />
      <Circle cx={90} cy={78} r={16} fill={navy} />
      <Circle cx={84} cy={72} r={4} fill={white} />
      <Circle cx={53} cy={56} r={4} fill={accentLight} />
    </G>
  ),
  mail: (
    <G>
      <Rect x={54} y={22} width={72} height={70} rx={6} {...PAPER} />
      <Path d="M68 40h44M68 53h28" stroke={accent} strokeWidth={5} {...LINE} />
      <Path d="M40 58l50 30 50-30v50a10 10 0 01-10 10H50a10 10 0 01-10-10z" fill={primary} />
      <Circle cx={90} cy={89} r={8} fill={cream} />
    </G>
  ),
  offline: (
    <G>
      <Path d="M58 104a22 22 0 01-3-44 33 33 0 0164-6 25 25 0 014 50z" fill={primary} />
      <Path d="M52 30l78 88" stroke={white} strokeWidth={14} {...LINE} />
      <Path d="M52 30l78 88" stroke={navy} strokeWidth={6} {...LINE} />
    </G>
  ),
  error: (
    <G>
      <Rect x={52} y={22} width={72} height={96} rx={8} {...PAPER} />
      <Rect x={72} y={15} width={32} height={14} rx={6} fill={navy} />
      <Path d="M66 48h44M66 62h30M66 76h20" stroke={accentLight} strokeWidth={5} {...LINE} />
      <Path
        d="M118 76l23 40H95z"
        fill={primary}
        stroke={primary}
        strokeWidth={10}
        strokeLinejoin="round"
      />
      <Path d="M118 89v12M118 111v.1" stroke={cream} strokeWidth={5} {...LINE} />
    </G>
  ),
  signpost: (
    <G>
      <Rect x={85} y={18} width={10} height={104} rx={5} fill={navy} />
      <Path
        d="M60 32h62l12 11-12 11H60z"
        fill={primary}
        stroke={primary}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path d="M122 66H58L44 79l14 13h64z" {...PAPER} />
      <Path d="M72 43h38" stroke={cream} strokeWidth={5} {...LINE} />
      <Path d="M68 79h40" stroke={accent} strokeWidth={5} {...LINE} />
    </G>
  ),
} satisfies Record<string, ReactNode>;
