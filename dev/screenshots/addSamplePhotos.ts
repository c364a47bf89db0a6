import type { BrowserServices } from '../browser/createBrowserServices';

/** Stores drawn figures as the photos `photo-1` to `photo-4`. It is serialized into the page. */
export function addSamplePhotos({ database, photos }: BrowserServices): void {
  ['2026-10-19', '2026-11-16', '2026-12-14', '2027-01-10'].forEach((date, index) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 800 });
    const context = canvas.getContext('2d')!;
    const waist = 120 - index * 12;
    context.fillStyle = '#D9D4CC';
    context.fillRect(0, 0, 600, 800);
    context.fillStyle = '#8C93A6';
    context.arc(300, 170, 72, 0, 2 * Math.PI);
    context.fill();
    context.fill(
      new Path2D(`M300 262C420 262 452 300 444 370L${300 + waist} 590L${320 + waist} 800
        H${280 - waist}L${300 - waist} 590L156 370C148 300 180 262 300 262Z`),
    );

    const id = `photo-${index + 1}`;
    const content = atob(canvas.toDataURL('image/jpeg').split(',')[1]!);
    photos.files.set(
      `${id}.jpg`,
      Uint8Array.from(content, (character) => character.charCodeAt(0)),
    );
    database.run(`INSERT INTO progress_photos (id, taken_at, file_path, note)
      VALUES ('${id}', '${date}T07:30:00-06:00', '${id}.jpg', '')`);
  });
}
