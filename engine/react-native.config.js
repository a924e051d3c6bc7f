module.exports = {
  dependency: {
    platforms: {
      android: {
        packageInstance: 'new LikenessEnginePackage(getApplicationContext())',
        cxxModuleCMakeListsModuleName: 'likeness_engine',
        cxxModuleCMakeListsPath: 'src/main/jni/CMakeLists.txt',
        cxxModuleHeaderName: 'NativeLikenessEngine',
      },
    },
  },
};
