const SKY_COLOR_STOPS = {
  front: [
    [0, '#3f6b8f'],
    [0.62, '#dca069'],
    [1, '#39303f'],
  ],
  back: [
    [0, '#1d2a5b'],
    [0.36, '#7a4a8c'],
    [0.6, '#f08a6c'],
    [0.7, '#ffc98a'],
  ],
};

const RIDGES = [
  {baseline: 0.63, amplitude: 0.05, frequency: 5.2, color: '#a35d80'},
  {baseline: 0.71, amplitude: 0.06, frequency: 4.1, color: '#643f6e'},
  {baseline: 0.8, amplitude: 0.06, frequency: 3.3, color: '#382a52'},
  {baseline: 0.91, amplitude: 0.05, frequency: 2.4, color: '#1b1730'},
];
const RIDGE_POINT_COUNT = 64;

/** Paints a presenter for the front camera, and hills at sunset for the back camera. */
export function drawScene(context, position, timeSec) {
  const {width, height} = context.canvas;
  const sky = context.createLinearGradient(0, 0, 0, height);
  SKY_COLOR_STOPS[position].forEach(([offset, color]) => sky.addColorStop(offset, color));
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);

  const frame = {width, height, unit: Math.min(width, height), timeSec};
  if (position === 'front') {
    drawPresenter(context, frame);
  } else {
    drawSun(context, frame);
    RIDGES.forEach((ridge, index) => drawRidge(context, frame, ridge, index));
  }
}

function fillEllipse(context, x, y, radiusX, radiusY = radiusX) {
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

function drawPresenter(context, {width, height, timeSec}) {
  const swayX = Math.sin(timeSec * 0.9) * height * 0.005;
  const breathY = Math.sin(timeSec * 1.6) * height * 0.003;
  context.fillStyle = '#342e38';
  fillEllipse(
    context,
    width / 2 + swayX * 2,
    height * 0.49 + breathY,
    height * 0.092,
    height * 0.116,
  );
  fillEllipse(context, width / 2 + swayX, height + breathY, height * 0.29, height * 0.37);
}

function drawSun(context, {width, height, unit}) {
  const x = width / 2 + unit * 0.16;
  const y = height * 0.56;
  context.fillStyle = 'rgba(255, 226, 170, 0.16)';
  fillEllipse(context, x, y, unit * 0.2);
  fillEllipse(context, x, y, unit * 0.14);
  context.fillStyle = '#fff0cf';
  fillEllipse(context, x, y, unit * 0.085);
}

function drawRidge(context, {width, height, unit, timeSec}, ridge, index) {
  // Nearer ridges move further, as in a handheld shot.
  const phase = index * 2.1 + Math.sin(timeSec * 0.5) * 0.04 * (index + 1);
  context.fillStyle = ridge.color;
  context.beginPath();
  context.moveTo(0, height);
  for (let pointIndex = 0; pointIndex <= RIDGE_POINT_COUNT; pointIndex += 1) {
    const x = (width * pointIndex) / RIDGE_POINT_COUNT;
    const angle = ((x - width / 2) / unit) * ridge.frequency + phase;
    const elevation = Math.sin(angle) * 0.7 + Math.sin(angle * 2.3 + 1) * 0.3;
    context.lineTo(x, height * ridge.baseline + elevation * unit * ridge.amplitude);
  }
  context.lineTo(width, height);
  context.fill();
}
