// Generated from server/openapi.yaml by scripts/generate-api.mjs. Do not edit.
/* eslint-disable */
"use strict";
exports.validateLessonList = validate21;
const schema32 = { type: "array", items: { $ref: "#/components/schemas/Lesson" } };
const schema33 = {
  type: "object",
  required: ["feedId", "date", "tier", "title", "steps"],
  properties: {
    feedId: {
      description: "Unique. The lesson with a given feedId never changes.",
      type: "string",
      minLength: 1,
    },
    date: { type: "string", format: "date" },
    tier: { type: "integer", minimum: 1, maximum: 3 },
    title: { type: "string", minLength: 1 },
    steps: {
      type: "array",
      minItems: 1,
      maxItems: 200,
      items: { $ref: "#/components/schemas/LessonStep" },
    },
  },
};
const schema34 = {
  type: "object",
  required: ["order", "kind", "text"],
  properties: {
    order: { description: "One-based position in the lesson.", type: "integer", minimum: 1 },
    kind: { type: "string", enum: ["read", "spell"] },
    text: { type: "string", minLength: 1 },
    answer: {
      description: "Absent on a read step, and on a spell step that is an open question.",
      type: "string",
      minLength: 1,
    },
    acceptedAnswers: {
      description: "Other answers that are also correct.",
      type: "array",
      items: { type: "string", minLength: 1 },
    },
  },
};
const func1 = require("ajv/dist/runtime/ucs2length").default;
const formats0 = require("ajv-formats/dist/formats").fullFormats.date;
const emptyObj0 = Object.create(null);
function validate22(
  data,
  { instancePath = "", parentData, parentDataProperty, rootData = data, dynamicAnchors = {} } = {},
) {
  let vErrors = null;
  let errors = 0;
  const evaluated0 = validate22.evaluated;
  if (evaluated0.dynamicProps) {
    evaluated0.props = undefined;
  }
  if (evaluated0.dynamicItems) {
    evaluated0.items = undefined;
  }
  if (errors === 0) {
    if (data && typeof data == "object" && !Array.isArray(data)) {
      let missing0;
      if (
        (data.feedId === undefined && (missing0 = "feedId")) ||
        (data.date === undefined && (missing0 = "date")) ||
        (data.tier === undefined && (missing0 = "tier")) ||
        (data.title === undefined && (missing0 = "title")) ||
        (data.steps === undefined && (missing0 = "steps"))
      ) {
        validate22.errors = [
          {
            instancePath,
            schemaPath: "#/required",
            keyword: "required",
            params: { missingProperty: missing0 },
            message: "must have required property '" + missing0 + "'",
          },
        ];
        return false;
      } else {
        if (data.feedId !== undefined) {
          let data0 = data.feedId;
          const _errs1 = errors;
          if (errors === _errs1) {
            if (typeof data0 === "string") {
              if (func1(data0) < 1) {
                validate22.errors = [
                  {
                    instancePath: instancePath + "/feedId",
                    schemaPath: "#/properties/feedId/minLength",
                    keyword: "minLength",
                    params: { limit: 1 },
                    message: "must NOT have fewer than 1 characters",
                  },
                ];
                return false;
              }
            } else {
              validate22.errors = [
                {
                  instancePath: instancePath + "/feedId",
                  schemaPath: "#/properties/feedId/type",
                  keyword: "type",
                  params: { type: "string" },
                  message: "must be string",
                },
              ];
              return false;
            }
          }
          var valid0 = _errs1 === errors;
        } else {
          var valid0 = true;
        }
        if (valid0) {
          if (data.date !== undefined) {
            let data1 = data.date;
            const _errs3 = errors;
            if (errors === _errs3) {
              if (errors === _errs3) {
                if (typeof data1 === "string") {
                  if (!formats0.validate(data1)) {
                    validate22.errors = [
                      {
                        instancePath: instancePath + "/date",
                        schemaPath: "#/properties/date/format",
                        keyword: "format",
                        params: { format: "date" },
                        message: 'must match format "' + "date" + '"',
                      },
                    ];
                    return false;
                  }
                } else {
                  validate22.errors = [
                    {
                      instancePath: instancePath + "/date",
                      schemaPath: "#/properties/date/type",
                      keyword: "type",
                      params: { type: "string" },
                      message: "must be string",
                    },
                  ];
                  return false;
                }
              }
            }
            var valid0 = _errs3 === errors;
          } else {
            var valid0 = true;
          }
          if (valid0) {
            if (data.tier !== undefined) {
              let data2 = data.tier;
              const _errs5 = errors;
              if (!(typeof data2 == "number" && !(data2 % 1) && !isNaN(data2) && isFinite(data2))) {
                validate22.errors = [
                  {
                    instancePath: instancePath + "/tier",
                    schemaPath: "#/properties/tier/type",
                    keyword: "type",
                    params: { type: "integer" },
                    message: "must be integer",
                  },
                ];
                return false;
              }
              if (errors === _errs5) {
                if (typeof data2 == "number" && isFinite(data2)) {
                  if (data2 > 3 || isNaN(data2)) {
                    validate22.errors = [
                      {
                        instancePath: instancePath + "/tier",
                        schemaPath: "#/properties/tier/maximum",
                        keyword: "maximum",
                        params: { comparison: "<=", limit: 3 },
                        message: "must be <= 3",
                      },
                    ];
                    return false;
                  } else {
                    if (data2 < 1 || isNaN(data2)) {
                      validate22.errors = [
                        {
                          instancePath: instancePath + "/tier",
                          schemaPath: "#/properties/tier/minimum",
                          keyword: "minimum",
                          params: { comparison: ">=", limit: 1 },
                          message: "must be >= 1",
                        },
                      ];
                      return false;
                    }
                  }
                }
              }
              var valid0 = _errs5 === errors;
            } else {
              var valid0 = true;
            }
            if (valid0) {
              if (data.title !== undefined) {
                let data3 = data.title;
                const _errs7 = errors;
                if (errors === _errs7) {
                  if (typeof data3 === "string") {
                    if (func1(data3) < 1) {
                      validate22.errors = [
                        {
                          instancePath: instancePath + "/title",
                          schemaPath: "#/properties/title/minLength",
                          keyword: "minLength",
                          params: { limit: 1 },
                          message: "must NOT have fewer than 1 characters",
                        },
                      ];
                      return false;
                    }
                  } else {
                    validate22.errors = [
                      {
                        instancePath: instancePath + "/title",
                        schemaPath: "#/properties/title/type",
                        keyword: "type",
                        params: { type: "string" },
                        message: "must be string",
                      },
                    ];
                    return false;
                  }
                }
                var valid0 = _errs7 === errors;
              } else {
                var valid0 = true;
              }
              if (valid0) {
                if (data.steps !== undefined) {
                  let data4 = data.steps;
                  const _errs9 = errors;
                  if (errors === _errs9) {
                    if (Array.isArray(data4)) {
                      if (data4.length > 200) {
                        validate22.errors = [
                          {
                            instancePath: instancePath + "/steps",
                            schemaPath: "#/properties/steps/maxItems",
                            keyword: "maxItems",
                            params: { limit: 200 },
                            message: "must NOT have more than 200 items",
                          },
                        ];
                        return false;
                      } else {
                        if (data4.length < 1) {
                          validate22.errors = [
                            {
                              instancePath: instancePath + "/steps",
                              schemaPath: "#/properties/steps/minItems",
                              keyword: "minItems",
                              params: { limit: 1 },
                              message: "must NOT have fewer than 1 items",
                            },
                          ];
                          return false;
                        } else {
                          var valid1 = true;
                          const len0 = data4.length;
                          for (let i0 = 0; i0 < len0; i0++) {
                            let data5 = data4[i0];
                            const _errs11 = errors;
                            const _errs12 = errors;
                            if (errors === _errs12) {
                              if (data5 && typeof data5 == "object" && !Array.isArray(data5)) {
                                let missing1;
                                if (
                                  (data5.order === undefined && (missing1 = "order")) ||
                                  (data5.kind === undefined && (missing1 = "kind")) ||
                                  (data5.text === undefined && (missing1 = "text"))
                                ) {
                                  validate22.errors = [
                                    {
                                      instancePath: instancePath + "/steps/" + i0,
                                      schemaPath: "#/components/schemas/LessonStep/required",
                                      keyword: "required",
                                      params: { missingProperty: missing1 },
                                      message: "must have required property '" + missing1 + "'",
                                    },
                                  ];
                                  return false;
                                } else {
                                  if (data5.order !== undefined) {
                                    let data6 = data5.order;
                                    const _errs14 = errors;
                                    if (!(
                                      typeof data6 == "number" &&
                                      !(data6 % 1) &&
                                      !isNaN(data6) &&
                                      isFinite(data6)
                                    )) {
                                      validate22.errors = [
                                        {
                                          instancePath: instancePath + "/steps/" + i0 + "/order",
                                          schemaPath:
                                            "#/components/schemas/LessonStep/properties/order/type",
                                          keyword: "type",
                                          params: { type: "integer" },
                                          message: "must be integer",
                                        },
                                      ];
                                      return false;
                                    }
                                    if (errors === _errs14) {
                                      if (typeof data6 == "number" && isFinite(data6)) {
                                        if (data6 < 1 || isNaN(data6)) {
                                          validate22.errors = [
                                            {
                                              instancePath:
                                                instancePath + "/steps/" + i0 + "/order",
                                              schemaPath:
                                                "#/components/schemas/LessonStep/properties/order/minimum",
                                              keyword: "minimum",
                                              params: { comparison: ">=", limit: 1 },
                                              message: "must be >= 1",
                                            },
                                          ];
                                          return false;
                                        }
                                      }
                                    }
                                    var valid3 = _errs14 === errors;
                                  } else {
                                    var valid3 = true;
                                  }
                                  if (valid3) {
                                    if (data5.kind !== undefined) {
                                      let data7 = data5.kind;
                                      const _errs16 = errors;
                                      if (typeof data7 !== "string") {
                                        validate22.errors = [
                                          {
                                            instancePath: instancePath + "/steps/" + i0 + "/kind",
                                            schemaPath:
                                              "#/components/schemas/LessonStep/properties/kind/type",
                                            keyword: "type",
                                            params: { type: "string" },
                                            message: "must be string",
                                          },
                                        ];
                                        return false;
                                      }
                                      if (!(data7 === "read" || data7 === "spell")) {
                                        validate22.errors = [
                                          {
                                            instancePath: instancePath + "/steps/" + i0 + "/kind",
                                            schemaPath:
                                              "#/components/schemas/LessonStep/properties/kind/enum",
                                            keyword: "enum",
                                            params: {
                                              allowedValues: schema34.properties.kind.enum,
                                            },
                                            message: "must be equal to one of the allowed values",
                                          },
                                        ];
                                        return false;
                                      }
                                      var valid3 = _errs16 === errors;
                                    } else {
                                      var valid3 = true;
                                    }
                                    if (valid3) {
                                      if (data5.text !== undefined) {
                                        let data8 = data5.text;
                                        const _errs18 = errors;
                                        if (errors === _errs18) {
                                          if (typeof data8 === "string") {
                                            if (func1(data8) < 1) {
                                              validate22.errors = [
                                                {
                                                  instancePath:
                                                    instancePath + "/steps/" + i0 + "/text",
                                                  schemaPath:
                                                    "#/components/schemas/LessonStep/properties/text/minLength",
                                                  keyword: "minLength",
                                                  params: { limit: 1 },
                                                  message: "must NOT have fewer than 1 characters",
                                                },
                                              ];
                                              return false;
                                            }
                                          } else {
                                            validate22.errors = [
                                              {
                                                instancePath:
                                                  instancePath + "/steps/" + i0 + "/text",
                                                schemaPath:
                                                  "#/components/schemas/LessonStep/properties/text/type",
                                                keyword: "type",
                                                params: { type: "string" },
                                                message: "must be string",
                                              },
                                            ];
                                            return false;
                                          }
                                        }
                                        var valid3 = _errs18 === errors;
                                      } else {
                                        var valid3 = true;
                                      }
                                      if (valid3) {
                                        if (data5.answer !== undefined) {
                                          let data9 = data5.answer;
                                          const _errs20 = errors;
                                          if (errors === _errs20) {
                                            if (typeof data9 === "string") {
                                              if (func1(data9) < 1) {
                                                validate22.errors = [
                                                  {
                                                    instancePath:
                                                      instancePath + "/steps/" + i0 + "/answer",
                                                    schemaPath:
                                                      "#/components/schemas/LessonStep/properties/answer/minLength",
                                                    keyword: "minLength",
                                                    params: { limit: 1 },
                                                    message:
                                                      "must NOT have fewer than 1 characters",
                                                  },
                                                ];
                                                return false;
                                              }
                                            } else {
                                              validate22.errors = [
                                                {
                                                  instancePath:
                                                    instancePath + "/steps/" + i0 + "/answer",
                                                  schemaPath:
                                                    "#/components/schemas/LessonStep/properties/answer/type",
                                                  keyword: "type",
                                                  params: { type: "string" },
                                                  message: "must be string",
                                                },
                                              ];
                                              return false;
                                            }
                                          }
                                          var valid3 = _errs20 === errors;
                                        } else {
                                          var valid3 = true;
                                        }
                                        if (valid3) {
                                          if (data5.acceptedAnswers !== undefined) {
                                            let data10 = data5.acceptedAnswers;
                                            const _errs22 = errors;
                                            if (errors === _errs22) {
                                              if (Array.isArray(data10)) {
                                                var valid4 = true;
                                                const len1 = data10.length;
                                                for (let i1 = 0; i1 < len1; i1++) {
                                                  let data11 = data10[i1];
                                                  const _errs24 = errors;
                                                  if (errors === _errs24) {
                                                    if (typeof data11 === "string") {
                                                      if (func1(data11) < 1) {
                                                        validate22.errors = [
                                                          {
                                                            instancePath:
                                                              instancePath +
                                                              "/steps/" +
                                                              i0 +
                                                              "/acceptedAnswers/" +
                                                              i1,
                                                            schemaPath:
                                                              "#/components/schemas/LessonStep/properties/acceptedAnswers/items/minLength",
                                                            keyword: "minLength",
                                                            params: { limit: 1 },
                                                            message:
                                                              "must NOT have fewer than 1 characters",
                                                          },
                                                        ];
                                                        return false;
                                                      }
                                                    } else {
                                                      validate22.errors = [
                                                        {
                                                          instancePath:
                                                            instancePath +
                                                            "/steps/" +
                                                            i0 +
                                                            "/acceptedAnswers/" +
                                                            i1,
                                                          schemaPath:
                                                            "#/components/schemas/LessonStep/properties/acceptedAnswers/items/type",
                                                          keyword: "type",
                                                          params: { type: "string" },
                                                          message: "must be string",
                                                        },
                                                      ];
                                                      return false;
                                                    }
                                                  }
                                                  var valid4 = _errs24 === errors;
                                                  if (!valid4) {
                                                    break;
                                                  }
                                                }
                                              } else {
                                                validate22.errors = [
                                                  {
                                                    instancePath:
                                                      instancePath +
                                                      "/steps/" +
                                                      i0 +
                                                      "/acceptedAnswers",
                                                    schemaPath:
                                                      "#/components/schemas/LessonStep/properties/acceptedAnswers/type",
                                                    keyword: "type",
                                                    params: { type: "array" },
                                                    message: "must be array",
                                                  },
                                                ];
                                                return false;
                                              }
                                            }
                                            var valid3 = _errs22 === errors;
                                          } else {
                                            var valid3 = true;
                                          }
                                        }
                                      }
                                    }
                                  }
                                }
                              } else {
                                validate22.errors = [
                                  {
                                    instancePath: instancePath + "/steps/" + i0,
                                    schemaPath: "#/components/schemas/LessonStep/type",
                                    keyword: "type",
                                    params: { type: "object" },
                                    message: "must be object",
                                  },
                                ];
                                return false;
                              }
                            }
                            var valid1 = _errs11 === errors;
                            if (!valid1) {
                              break;
                            }
                          }
                        }
                      }
                    } else {
                      validate22.errors = [
                        {
                          instancePath: instancePath + "/steps",
                          schemaPath: "#/properties/steps/type",
                          keyword: "type",
                          params: { type: "array" },
                          message: "must be array",
                        },
                      ];
                      return false;
                    }
                  }
                  var valid0 = _errs9 === errors;
                } else {
                  var valid0 = true;
                }
              }
            }
          }
        }
      }
    } else {
      validate22.errors = [
        {
          instancePath,
          schemaPath: "#/type",
          keyword: "type",
          params: { type: "object" },
          message: "must be object",
        },
      ];
      return false;
    }
  }
  validate22.errors = vErrors;
  return errors === 0;
}
validate22.evaluated = Object.assign(
  { dynamicProps: false, dynamicItems: false },
  {
    props: Object.assign(Object.create(emptyObj0), {
      feedId: true,
      date: true,
      tier: true,
      title: true,
      steps: true,
    }),
  },
);
function validate21(
  data,
  { instancePath = "", parentData, parentDataProperty, rootData = data, dynamicAnchors = {} } = {},
) {
  let vErrors = null;
  let errors = 0;
  const evaluated0 = validate21.evaluated;
  if (evaluated0.dynamicProps) {
    evaluated0.props = undefined;
  }
  if (evaluated0.dynamicItems) {
    evaluated0.items = undefined;
  }
  if (errors === 0) {
    if (Array.isArray(data)) {
      var valid0 = true;
      const len0 = data.length;
      for (let i0 = 0; i0 < len0; i0++) {
        const _errs1 = errors;
        if (
          !validate22(data[i0], {
            instancePath: instancePath + "/" + i0,
            parentData: data,
            parentDataProperty: i0,
            rootData,
            dynamicAnchors,
          })
        ) {
          vErrors = vErrors === null ? validate22.errors : vErrors.concat(validate22.errors);
          errors = vErrors.length;
        }
        var valid0 = _errs1 === errors;
        if (!valid0) {
          break;
        }
      }
    } else {
      validate21.errors = [
        {
          instancePath,
          schemaPath: "#/type",
          keyword: "type",
          params: { type: "array" },
          message: "must be array",
        },
      ];
      return false;
    }
  }
  validate21.errors = vErrors;
  return errors === 0;
}
validate21.evaluated = { items: true, dynamicProps: false, dynamicItems: false };
exports.validateVoiceList = validate24;
const schema35 = { type: "array", items: { $ref: "#/components/schemas/Voice" } };
const schema36 = {
  type: "object",
  required: ["id", "name", "locale", "description", "sizeBytes"],
  properties: {
    id: {
      description: "Safe to use as a file name.",
      type: "string",
      pattern: "^[a-z0-9][a-z0-9_-]{0,63}$",
    },
    name: { type: "string", minLength: 1 },
    locale: { description: "BCP 47 language tag.", type: "string", minLength: 1 },
    description: { type: "string" },
    sizeBytes: { type: "integer", format: "int64", minimum: 1 },
  },
};
const pattern4 = new RegExp("^[a-z0-9][a-z0-9_-]{0,63}$", "u");
const formats2 = require("ajv-formats/dist/formats").fullFormats.int64;
function validate24(
  data,
  { instancePath = "", parentData, parentDataProperty, rootData = data, dynamicAnchors = {} } = {},
) {
  let vErrors = null;
  let errors = 0;
  const evaluated0 = validate24.evaluated;
  if (evaluated0.dynamicProps) {
    evaluated0.props = undefined;
  }
  if (evaluated0.dynamicItems) {
    evaluated0.items = undefined;
  }
  if (errors === 0) {
    if (Array.isArray(data)) {
      var valid0 = true;
      const len0 = data.length;
      for (let i0 = 0; i0 < len0; i0++) {
        let data0 = data[i0];
        const _errs1 = errors;
        const _errs2 = errors;
        if (errors === _errs2) {
          if (data0 && typeof data0 == "object" && !Array.isArray(data0)) {
            let missing0;
            if (
              (data0.id === undefined && (missing0 = "id")) ||
              (data0.name === undefined && (missing0 = "name")) ||
              (data0.locale === undefined && (missing0 = "locale")) ||
              (data0.description === undefined && (missing0 = "description")) ||
              (data0.sizeBytes === undefined && (missing0 = "sizeBytes"))
            ) {
              validate24.errors = [
                {
                  instancePath: instancePath + "/" + i0,
                  schemaPath: "#/components/schemas/Voice/required",
                  keyword: "required",
                  params: { missingProperty: missing0 },
                  message: "must have required property '" + missing0 + "'",
                },
              ];
              return false;
            } else {
              if (data0.id !== undefined) {
                let data1 = data0.id;
                const _errs4 = errors;
                if (errors === _errs4) {
                  if (typeof data1 === "string") {
                    if (!pattern4.test(data1)) {
                      validate24.errors = [
                        {
                          instancePath: instancePath + "/" + i0 + "/id",
                          schemaPath: "#/components/schemas/Voice/properties/id/pattern",
                          keyword: "pattern",
                          params: { pattern: "^[a-z0-9][a-z0-9_-]{0,63}$" },
                          message: 'must match pattern "' + "^[a-z0-9][a-z0-9_-]{0,63}$" + '"',
                        },
                      ];
                      return false;
                    }
                  } else {
                    validate24.errors = [
                      {
                        instancePath: instancePath + "/" + i0 + "/id",
                        schemaPath: "#/components/schemas/Voice/properties/id/type",
                        keyword: "type",
                        params: { type: "string" },
                        message: "must be string",
                      },
                    ];
                    return false;
                  }
                }
                var valid2 = _errs4 === errors;
              } else {
                var valid2 = true;
              }
              if (valid2) {
                if (data0.name !== undefined) {
                  let data2 = data0.name;
                  const _errs6 = errors;
                  if (errors === _errs6) {
                    if (typeof data2 === "string") {
                      if (func1(data2) < 1) {
                        validate24.errors = [
                          {
                            instancePath: instancePath + "/" + i0 + "/name",
                            schemaPath: "#/components/schemas/Voice/properties/name/minLength",
                            keyword: "minLength",
                            params: { limit: 1 },
                            message: "must NOT have fewer than 1 characters",
                          },
                        ];
                        return false;
                      }
                    } else {
                      validate24.errors = [
                        {
                          instancePath: instancePath + "/" + i0 + "/name",
                          schemaPath: "#/components/schemas/Voice/properties/name/type",
                          keyword: "type",
                          params: { type: "string" },
                          message: "must be string",
                        },
                      ];
                      return false;
                    }
                  }
                  var valid2 = _errs6 === errors;
                } else {
                  var valid2 = true;
                }
                if (valid2) {
                  if (data0.locale !== undefined) {
                    let data3 = data0.locale;
                    const _errs8 = errors;
                    if (errors === _errs8) {
                      if (typeof data3 === "string") {
                        if (func1(data3) < 1) {
                          validate24.errors = [
                            {
                              instancePath: instancePath + "/" + i0 + "/locale",
                              schemaPath: "#/components/schemas/Voice/properties/locale/minLength",
                              keyword: "minLength",
                              params: { limit: 1 },
                              message: "must NOT have fewer than 1 characters",
                            },
                          ];
                          return false;
                        }
                      } else {
                        validate24.errors = [
                          {
                            instancePath: instancePath + "/" + i0 + "/locale",
                            schemaPath: "#/components/schemas/Voice/properties/locale/type",
                            keyword: "type",
                            params: { type: "string" },
                            message: "must be string",
                          },
                        ];
                        return false;
                      }
                    }
                    var valid2 = _errs8 === errors;
                  } else {
                    var valid2 = true;
                  }
                  if (valid2) {
                    if (data0.description !== undefined) {
                      const _errs10 = errors;
                      if (typeof data0.description !== "string") {
                        validate24.errors = [
                          {
                            instancePath: instancePath + "/" + i0 + "/description",
                            schemaPath: "#/components/schemas/Voice/properties/description/type",
                            keyword: "type",
                            params: { type: "string" },
                            message: "must be string",
                          },
                        ];
                        return false;
                      }
                      var valid2 = _errs10 === errors;
                    } else {
                      var valid2 = true;
                    }
                    if (valid2) {
                      if (data0.sizeBytes !== undefined) {
                        let data5 = data0.sizeBytes;
                        const _errs12 = errors;
                        if (!(
                          typeof data5 == "number" &&
                          !(data5 % 1) &&
                          !isNaN(data5) &&
                          isFinite(data5)
                        )) {
                          validate24.errors = [
                            {
                              instancePath: instancePath + "/" + i0 + "/sizeBytes",
                              schemaPath: "#/components/schemas/Voice/properties/sizeBytes/type",
                              keyword: "type",
                              params: { type: "integer" },
                              message: "must be integer",
                            },
                          ];
                          return false;
                        }
                        if (errors === _errs12) {
                          if (typeof data5 == "number" && isFinite(data5)) {
                            if (data5 < 1 || isNaN(data5)) {
                              validate24.errors = [
                                {
                                  instancePath: instancePath + "/" + i0 + "/sizeBytes",
                                  schemaPath:
                                    "#/components/schemas/Voice/properties/sizeBytes/minimum",
                                  keyword: "minimum",
                                  params: { comparison: ">=", limit: 1 },
                                  message: "must be >= 1",
                                },
                              ];
                              return false;
                            } else {
                              if (!formats2.validate(data5)) {
                                validate24.errors = [
                                  {
                                    instancePath: instancePath + "/" + i0 + "/sizeBytes",
                                    schemaPath:
                                      "#/components/schemas/Voice/properties/sizeBytes/format",
                                    keyword: "format",
                                    params: { format: "int64" },
                                    message: 'must match format "' + "int64" + '"',
                                  },
                                ];
                                return false;
                              }
                            }
                          }
                        }
                        var valid2 = _errs12 === errors;
                      } else {
                        var valid2 = true;
                      }
                    }
                  }
                }
              }
            }
          } else {
            validate24.errors = [
              {
                instancePath: instancePath + "/" + i0,
                schemaPath: "#/components/schemas/Voice/type",
                keyword: "type",
                params: { type: "object" },
                message: "must be object",
              },
            ];
            return false;
          }
        }
        var valid0 = _errs1 === errors;
        if (!valid0) {
          break;
        }
      }
    } else {
      validate24.errors = [
        {
          instancePath,
          schemaPath: "#/type",
          keyword: "type",
          params: { type: "array" },
          message: "must be array",
        },
      ];
      return false;
    }
  }
  validate24.errors = vErrors;
  return errors === 0;
}
validate24.evaluated = { items: true, dynamicProps: false, dynamicItems: false };
