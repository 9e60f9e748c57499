import { type ReactNode, type SyntheticEvent, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";

import type { LessonPlayerProps } from "@/lib/device/views";

import type { FakePhone } from "../fakePhone";
import { isForeground } from "../fakes/state";

type VideoEvent = SyntheticEvent<HTMLVideoElement>;

/** A video element cannot send the Authorization header, so the whole file is fetched first. */
async function downloadVideo(phone: FakePhone, props: LessonPlayerProps): Promise<Blob | null> {
  const { networkMode } = phone.state.getState();
  if (networkMode === "hanging") return null;
  if (networkMode !== "online" && networkMode !== "slow") throw new Error("No connection");
  const response = await fetch(props.url, { headers: props.headers });
  if (!response.ok) throw new Error(`The video responded with status=${response.status}`);
  return response.blob();
}

export function LessonVideo({
  phone,
  ...props
}: LessonPlayerProps & { phone: FakePhone }): ReactNode {
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const [sourceUrl, setSourceUrl] = useState<string>();

  const loadSource = useEffectEvent(() => {
    props.onStatusChange("buffering");
    downloadVideo(phone, props).then(
      (blob) => setSourceUrl(blob ? URL.createObjectURL(blob) : undefined),
      props.onError,
    );
  });
  useEffect(() => loadSource(), []);
  useEffect(
    () =>
      phone.state.subscribe((state) => {
        if (!isForeground(state)) video?.pause();
      }),
    [phone, video],
  );

  function handleLoaded({ currentTarget: element }: VideoEvent): void {
    element.currentTime = props.startPositionSec;
    props.onStatusChange("paused");
    props.onReady({
      play: () =>
        void element.play().catch((error: Error) => {
          // A pause or an unmount before the first frame aborts the call.
          if (error.name !== "AbortError") props.onError(error);
        }),
      pause: () => element.pause(),
      seekTo(positionSec) {
        element.currentTime = positionSec;
      },
    });
  }

  return (
    <View style={props.style}>
      <video
        ref={setVideo}
        className="lesson-video"
        src={sourceUrl}
        muted
        playsInline
        aria-hidden
        onLoadedMetadata={handleLoaded}
        onTimeUpdate={(event) => props.onProgress(event.currentTarget.currentTime)}
        onPlaying={() => props.onStatusChange("playing")}
        onPause={(event) => props.onStatusChange(event.currentTarget.ended ? "ended" : "paused")}
        onError={() => props.onError(new Error("The browser cannot decode the video"))}
      />
    </View>
  );
}
