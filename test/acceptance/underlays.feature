Feature: DWG and DXF underlays

  Scenario: A DXF appears on the chosen level, and a hidden layer disappears
    Given a new project
    And a file "Survey.dxf" with these lines
      | layer     | startX | startY | endX | endY |
      | Walls     | 0      | 0      | 8000 | 0    |
      | Walls     | 8000   | 0      | 8000 | 5000 |
      | Furniture | 1000   | 1000   | 3000 | 1000 |
    When I import "Survey.dxf" onto "Level 2"
    Then the open plan is "Level 2"
    And it shows 3 lines of the underlay
    When I hide the layer "Walls"
    Then it shows 1 line of the underlay

  Scenario: A drawing with a wrong unit opens as a new project at its real size
    Given the project browser
    And a file "Barn.DXF" with these lines
      | layer | startX | startY | endX | endY |
      | Walls | 0      | 0      | 18   | 9    |
    When I open "Barn.DXF"
    Then I am told that the likely unit is "Metres"
    When I accept that unit and create the project
    Then "Barn.lintel" has an underlay with 1000 mm per unit
