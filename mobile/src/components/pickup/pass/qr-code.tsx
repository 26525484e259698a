import qrcode from 'qrcode-generator';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palettes } from '@/theme/palette';

const LARGEST_SIDE = 222;
/** The blank border that scanners need, in modules. */
const QUIET_ZONE = 4;

function drawModules(text: string) {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();
  const count = code.getModuleCount();
  let path = '';
  for (let row = 0; row < count; row++) {
    for (let column = 0; column < count; column++) {
      if (code.isDark(row, column)) path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  return { path, modules: count + 2 * QUIET_ZONE };
}

/** Dark on white in both themes, since many scanners can't read a code in negative. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { path, modules } = drawModules(text);
  // Whole points for each module keep the edges sharp.
  const side = modules * Math.floor(LARGEST_SIDE / modules);
  return (
    <View accessible role="img" aria-label={label} className="mt-1 rounded-tile bg-white">
      <Svg width={side} height={side} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={path} fill={palettes.light.ink} />
      </Svg>
    </View>
  );
}
