// How a record's values are stored, so that SQLite and MySQL give back exactly what was put in.
import { DataTypes } from 'sequelize';

export const text = (length = 100) => ({ type: DataTypes.STRING(length) });
export const uuid = () => text(36);
/** `YYYY-MM-DD`, kept as text so that no time zone can shift it. */
export const day = () => text(10);
/** An ISO instant in UTC. */
export const instant = () => text(24);
export const whole = () => ({ type: DataTypes.BIGINT, decode: Number });
export const real = () => ({ type: DataTypes.DOUBLE });
export const flag = () => ({ type: DataTypes.BOOLEAN, encode: Number, decode: Boolean });
export const json = () => ({ type: DataTypes.TEXT, encode: JSON.stringify, decode: JSON.parse });
export const bytes = () => ({ type: DataTypes.BLOB });

/** A decimal as a scaled integer, since SQLite would sum it as a float. Exact up to 15 digits. */
export function decimal(decimals) {
  const scale = 10 ** decimals;
  return { type: DataTypes.BIGINT, encode: (value) => Math.round(value * scale), decode: (stored) => stored / scale };
}

export const money = () => decimal(3);
export const quantity = () => decimal(3);

/** Worked out from the record whenever it is saved, to be searched by. It is no part of the record. */
export const derived = (column, derive) => ({ ...column, derive });
