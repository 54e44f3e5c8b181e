import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { ArtTile } from './ArtTile';
import { Gourd } from './Gourd';
import { LEAF_PATH } from './Sprig';
import { Thermos } from './Thermos';
import { Bombilla, CitrusSlice, IceCube, Pitcher, Thermometer, WATER_COLOR } from './Utensils';
import { VesselSection, VesselShadow } from './Vessel';
import { artColors } from '../../theme';

const DROP_PATH = 'M0-14C4-7 9-2 9 4A9 9 0 0 1-9 4C-9-2-4-7 0-14Z';

function Stroke({ color = artColors.ember, width = 4.5, ...pathProps }) {
  return (
    <Path
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}

function FillScene({ preparation }) {
  return (
    <>
      <VesselShadow />
      <VesselSection preparation={preparation} yerbaShape="level">
        <Stroke
          d="M82 34Q104 46 106 98M78 42Q96 54 98 98M76 50Q88 62 90 100"
          color="#6F9435"
          width={4}
          strokeDasharray="2 7"
        />
      </VesselSection>
      <G transform="translate(50 22) rotate(118)">
        <Rect x={-22} y={-32} width={44} height={72} rx={4} fill={artColors.sun} />
        <Rect x={-22} y={-34} width={44} height={8} rx={2} fill={artColors.clay} />
        <Ellipse cy={4} rx={15} ry={17} fill={artColors.paper} />
        <Path d={LEAF_PATH} transform="translate(0 16) scale(0.4)" fill={artColors.green} />
      </G>
    </>
  );
}

function TiltScene({ preparation }) {
  return (
    <>
      <VesselShadow />
      <VesselSection
        preparation={preparation}
        transform="translate(14 16) scale(0.9) rotate(-45 100 126)"
      />
      <Stroke d="M164 62C154 32 126 20 100 24M110 14L99 24L111 33" />
    </>
  );
}

function SoakScene({ preparation }) {
  return (
    <>
      <VesselShadow />
      <VesselSection preparation={preparation} waterY={128}>
        <Stroke d="M126 44Q116 62 117 130" color={WATER_COLOR} width={6} />
      </VesselSection>
      <Thermos transform="translate(121 50) rotate(-104) scale(0.5)" />
    </>
  );
}

function BombillaScene({ preparation }) {
  return (
    <>
      <VesselShadow />
      <VesselSection preparation={preparation} waterY={140}>
        <Bombilla transform="translate(106 161) rotate(11)" />
      </VesselSection>
      <Stroke d="M106 14L100 48M92 37L100 49L111 40" />
    </>
  );
}

function ServeScene({ preparation }) {
  return (
    <>
      <G transform="translate(-14 0)">
        <VesselShadow />
        <VesselSection preparation={preparation} waterY={96}>
          <Bombilla transform="translate(106 161) rotate(11)" />
        </VesselSection>
      </G>
      {preparation === 'terere' ? (
        <>
          <CitrusSlice transform="translate(166 142)" />
          <IceCube transform="translate(146 174) rotate(-8)" />
          <IceCube transform="translate(174 172) rotate(14)" />
        </>
      ) : (
        <>
          <Stroke d="M68 52C58 40 78 34 69 20M90 50C80 36 101 28 91 12" color="#A9B5A0" width={4} />
          <Thermometer transform="translate(174 170)" />
        </>
      )}
    </>
  );
}

function BitternessScene() {
  return (
    <>
      <Gourd transform="translate(14 20) scale(0.7)" />
      <CitrusSlice transform="translate(36 166)" color="#EE9B35" />
      <Thermometer transform="translate(168 168)" />
    </>
  );
}

function ClogScene() {
  return (
    <>
      <Bombilla transform="translate(54 152) rotate(38) scale(1.15)" />
      <G fill={WATER_COLOR}>
        <Path d={DROP_PATH} transform="translate(46 100) scale(1.3)" />
        <Path d={DROP_PATH} transform="translate(76 66)" />
        <Path d={DROP_PATH} transform="translate(42 52) scale(0.8)" />
      </G>
      <Stroke
        d="M84 160l5 2M98 148l3-3M102 172l6-1M80 180l2 3M120 160l4 3M128 180l4-2M24 176l4-3M146 170l3 2"
        color={artColors.leaf}
        width={5}
      />
    </>
  );
}

const SCENES = {
  pitcher: Pitcher,
  fill: FillScene,
  tilt: TiltScene,
  soak: SoakScene,
  bombilla: BombillaScene,
  serve: ServeScene,
  bitterness: BitternessScene,
  clog: ClogScene,
};

/** @param {{scene: keyof SCENES, preparation?: string, size: number}} props */
export function GuideArt({ scene, preparation, size }) {
  const Scene = SCENES[scene];
  return (
    <ArtTile size={size}>
      <Scene preparation={preparation} />
    </ArtTile>
  );
}
