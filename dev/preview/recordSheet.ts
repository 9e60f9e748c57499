const WIDTH = 1200;
const HEIGHT = 1600;
const SHEET = { width: 900, height: 1270, margin: 70 };
const ROW_HEIGHT = 72;
const PRINT_COLOR = "#23262d";
const PEN_COLOR = "#1f3a93";

const TOTALS = [
  ["Voters on the list", "812"],
  ["Ballots received", "850"],
  ["Ballots in the box", "530"],
  ["Invalid ballots", "9"],
  ["Valid ballots", "521"],
];
const VOTES = [
  ["1. Civic Alliance", "214"],
  ["2. Green Future", "131"],
  ["3. National Union", "122"],
  ["4. Workers' List", "54"],
];

type Canvas = CanvasRenderingContext2D;

function drawText(canvas: Canvas, text: string, x: number, y: number, font: string): void {
  canvas.font = font;
  canvas.fillText(text, x, y);
}

function drawTable(canvas: Canvas, rows: string[][], top: number): void {
  const width = SHEET.width - 2 * SHEET.margin;
  rows.forEach(([label = "", value = ""], index) => {
    const y = top + index * ROW_HEIGHT;
    canvas.strokeRect(SHEET.margin, y, width, ROW_HEIGHT);
    canvas.strokeRect(SHEET.margin + width - 200, y, 200, ROW_HEIGHT);
    canvas.fillStyle = PRINT_COLOR;
    drawText(canvas, label, SHEET.margin + 20, y + 46, "29px serif");
    canvas.fillStyle = PEN_COLOR;
    drawText(
      canvas,
      value,
      SHEET.margin + width - 150 + (index % 3) * 9,
      y + 52,
      "italic 44px cursive",
    );
  });
}

function drawSignaturesAndStamp(canvas: Canvas): void {
  canvas.lineWidth = 3;
  canvas.strokeStyle = PEN_COLOR;
  canvas.stroke(new Path2D("M90 1150c30-90 60-80 35 5s50-70 60-25 35-40 45-5 40-20 80-12"));
  canvas.stroke(new Path2D("M370 1140c70-90-20-70 10 10s45-80 55-30 25-15 40-5 30-25 70-18"));
  canvas.strokeStyle = canvas.fillStyle = "rgba(104, 58, 160, 0.7)";
  for (const radius of [88, 74]) {
    canvas.beginPath();
    canvas.arc(720, 1120, radius, 0, 2 * Math.PI);
    canvas.stroke();
  }
  canvas.textAlign = "center";
  drawText(canvas, "STATION", 720, 1108, "bold 24px sans-serif");
  drawText(canvas, "042", 720, 1152, "bold 42px sans-serif");
}

function drawSheet(canvas: Canvas): void {
  canvas.shadowColor = "rgba(0, 0, 0, 0.45)";
  canvas.shadowBlur = 40;
  canvas.fillStyle = "#f6f3ea";
  canvas.fillRect(0, 0, SHEET.width, SHEET.height);
  canvas.shadowBlur = 0;
  canvas.fillStyle = canvas.strokeStyle = PRINT_COLOR;
  canvas.lineWidth = 2;
  canvas.textAlign = "center";
  drawText(canvas, "RECORD OF THE COUNT", SHEET.width / 2, 125, "bold 48px serif");
  drawText(canvas, "General election · Polling station 042", SHEET.width / 2, 178, "28px serif");
  canvas.textAlign = "left";
  drawText(canvas, "Votes for each list", SHEET.margin, 675, "bold 30px serif");
  drawText(canvas, "Chair", 90, 1200, "24px serif");
  drawText(canvas, "Secretary", 370, 1200, "24px serif");
  drawTable(canvas, TOTALS, 235);
  drawTable(canvas, VOTES, 700);
  drawSignaturesAndStamp(canvas);
}

/** Draws what the fake camera sees: a filled-in record sheet on a table. */
export function drawRecordScene(): HTMLCanvasElement {
  const element = Object.assign(document.createElement("canvas"), { width: WIDTH, height: HEIGHT });
  const canvas = element.getContext("2d");
  if (!canvas) throw new Error("The browser has no 2D canvas");
  const table = canvas.createLinearGradient(0, 0, WIDTH, HEIGHT);
  table.addColorStop(0, "#9a7650");
  table.addColorStop(1, "#5d4329");
  canvas.fillStyle = table;
  canvas.fillRect(0, 0, WIDTH, HEIGHT);
  canvas.translate(WIDTH / 2, HEIGHT / 2);
  canvas.rotate(-0.025);
  canvas.translate(-SHEET.width / 2, -SHEET.height / 2);
  drawSheet(canvas);
  return element;
}

export async function drawRecordPhoto(): Promise<Uint8Array> {
  const response = await fetch(drawRecordScene().toDataURL("image/jpeg", 0.8));
  return new Uint8Array(await response.arrayBuffer());
}
