# Autolinking adds this to the app's own CMake build.
cmake_minimum_required(VERSION 3.13)

get_filename_component(ENGINE "${CMAKE_CURRENT_LIST_DIR}/../../../.." ABSOLUTE)
file(GLOB_RECURSE ENGINE_SOURCES CONFIGURE_DEPENDS "${ENGINE}/cpp/*.cpp" "${ENGINE}/generated/*.cpp")
list(FILTER ENGINE_SOURCES EXCLUDE REGEX "/cpp/wasm/[^/]+$")

add_library(likeness_engine STATIC ${ENGINE_SOURCES} platform.cpp)
set_target_properties(likeness_engine PROPERTIES POSITION_INDEPENDENT_CODE ON)
target_include_directories(likeness_engine PUBLIC "${ENGINE}/cpp/turbo" PRIVATE "${ENGINE}/cpp")

target_compile_reactnative_options(likeness_engine PRIVATE)
# Debug builds too: unoptimised pixel loops are unusable, and fused multiply-adds change results.
target_compile_options(likeness_engine PRIVATE -O3 -ffp-contract=off)

# Without PUBLIC or PRIVATE, since React Native links this target that way and CMake forbids a mix.
target_link_libraries(likeness_engine react_codegen_LikenessEngineSpec fbjni jsi reactnative z)
