const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
