import type { ReactNode } from "react";

/** What the fake camera films during an alarm: a booth and a ballot box in a school room. */
export function RoomScene(): ReactNode {
  return (
    <svg
      className="camera-scene"
      viewBox="0 0 96 138"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <path fill="#cfc8b4" d="M0 0h96v138H0z" />
      <path fill="#8b7355" d="M0 96l96-4v46H0z" />
      <path
        fill="#dcecf5"
        stroke="#f4f1e8"
        strokeWidth={2}
        d="M56 28h32v32H56zM72 28v32M56 44h32"
      />
      <path fill="#6d7787" d="M5 38h34v68H5z" />
      <path fill="#31507d" d="M8 41h28v50H8z" />
      <path fill="#5d4329" d="M40 92h54v5h-4v25h-4V97H48v25h-4V97h-4z" />
      <path fill="#eef1f4" d="M53 70h28l-2 22H55z" />
      <path fill="#047570" d="M51 66h32v5H51z" />
    </svg>
  );
}
