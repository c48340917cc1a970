/**
 * Shades one elevation block. Coordinates are in cells. `samples` holds the block's little-endian Int16 values as an
 * 8-bit image of twice the width.
 *
 * The shader classifies the four nearest cells and interpolates the classes, not the elevations. A class has a weight
 * of at least 0.25 everywhere in its own cell, so the outline is smooth and never omits part of a hazardous cell.
 */
export const TERRAIN_SHADER_SOURCE = `
uniform shader samples;
uniform float2 cellCount;
uniform float rowCurvature;
uniform float2 thresholdsM;
uniform float4 cautionColor;
uniform float4 warningColor;
uniform float4 voidColor;

float readByte(float2 pixel) {
  return floor(float(samples.eval(pixel + 0.5).a) * 255.0 + 0.5);
}

// Returns (is caution or above, is warning, is void).
float3 classifyCell(float2 cell) {
  float2 pixel = clamp(cell, float2(0.0), cellCount - 1.0) * float2(2.0, 1.0);
  float highByte = readByte(pixel + float2(1.0, 0.0));
  float elevationM = readByte(pixel) + 256.0 * (highByte - 256.0 * step(128.0, highByte));
  return float3(step(thresholdsM, float2(elevationM)), step(elevationM, -32767.5));
}

float4 premultiplyColor(float4 color) {
  return float4(color.rgb * color.a, color.a);
}

half4 main(float2 position) {
  float rowFraction = position.y / cellCount.y;
  float2 grid = float2(position.x, position.y * (1.0 + rowCurvature * (1.0 - rowFraction))) - 0.5;
  float2 cell = floor(grid);
  float2 weight = grid - cell;
  float3 classes = mix(
    mix(classifyCell(cell), classifyCell(cell + float2(1.0, 0.0)), weight.x),
    mix(classifyCell(cell + float2(0.0, 1.0)), classifyCell(cell + 1.0), weight.x),
    weight.y);
  float3 coverage = smoothstep(0.05, 0.25, classes);

  float4 color = premultiplyColor(voidColor) * coverage.z;
  color = mix(color, premultiplyColor(cautionColor), coverage.x);
  return half4(mix(color, premultiplyColor(warningColor), coverage.y));
}
`;
