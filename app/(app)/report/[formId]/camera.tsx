import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { PhotoCapture } from "@/components/reports/camera/PhotoCapture";
import { PhotoReview } from "@/components/reports/camera/PhotoReview";
import type { CapturedPhoto } from "@/lib/reports/photos";

export default function ReportCameraScreen(): ReactNode {
  const { fieldId } = useLocalSearchParams<{ fieldId: string }>();
  const [photo, setPhoto] = useState<CapturedPhoto | null>(null);
  if (!photo) return <PhotoCapture fieldId={fieldId} onCapture={setPhoto} />;
  return <PhotoReview fieldId={fieldId} photo={photo} onRetake={() => setPhoto(null)} />;
}
