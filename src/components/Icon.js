import { memo } from 'react';

/** Draws `icon`, whose SVG nodes then render only when these props change. */
function Icon({ icon: IconComponent, ...iconProps }) {
  return <IconComponent {...iconProps} />;
}

export default memo(Icon);
