Feature: Working without a network

  Background:
    Given every network request fails
    And a new project with a wall

  Scenario: An edit is saved
    When I leave the project
    Then its file has 1 wall
    And no network request was attempted

  Scenario Outline: The project is exported as <format>
    When I export it as <format>
    Then the share sheet receives a file that contains "<signature>"
    And no network request was attempted

    Examples:
      | format | signature |
      | IFC    | IFCWALL(  |
      | PDF    | %PDF-     |
      | PNG    | IHDR      |
      | SVG    | viewBox=  |
